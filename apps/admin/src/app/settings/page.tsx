export { SettingsPage as default } from "@/components/settings/SettingsPage";

export const metadata = { title: "Settings" };
