export { ProductImportPage as default } from "@/components/imports/ImportPage";

export const metadata = { title: "Import products" };
