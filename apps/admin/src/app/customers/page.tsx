export { CustomersPage as default } from "@/components/customers/CustomersPage";

export const metadata = { title: "Customers" };
