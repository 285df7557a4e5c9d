export { EditCustomerScreen as default } from "@/components/customers/EditCustomerScreen";
