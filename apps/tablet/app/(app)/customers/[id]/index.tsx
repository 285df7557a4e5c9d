export { CustomerDetailScreen as default } from "@/components/customer-detail/CustomerDetailScreen";
