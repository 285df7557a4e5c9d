export { PicturesPage as default } from "@/components/products/PicturesPage";

export const metadata = { title: "Upload pictures" };
