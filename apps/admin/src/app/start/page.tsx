export { StartPage as default } from "@/components/start/StartPage";

export const metadata = { title: "Get started" };
