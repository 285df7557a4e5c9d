export { TerritoriesPage as default } from "@/components/territories/TerritoriesPage";

export const metadata = { title: "Territories" };
