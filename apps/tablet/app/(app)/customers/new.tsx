export { NewCustomerScreen as default } from "@/components/customers/NewCustomerScreen";
