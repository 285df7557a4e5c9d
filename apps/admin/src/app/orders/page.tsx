export { OrdersPage as default } from "@/components/orders/OrdersPage";

export const metadata = { title: "Orders" };
