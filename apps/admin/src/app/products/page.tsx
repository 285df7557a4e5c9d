export { ProductsPage as default } from "@/components/products/ProductsPage";

export const metadata = { title: "Products" };
