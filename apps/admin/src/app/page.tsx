export { HomePage as default } from "@/components/start/HomePage";

export const metadata = { title: "Head office" };
