export { ReportsPage as default } from "@/components/reports/ReportsPage";

export const metadata = { title: "Reports" };
