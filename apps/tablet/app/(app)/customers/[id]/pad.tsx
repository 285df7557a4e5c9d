export { OrderPadScreen as default } from "@/components/pad/OrderPadScreen";
