export { CustomerImportPage as default } from "@/components/imports/ImportPage";

export const metadata = { title: "Import customers" };
