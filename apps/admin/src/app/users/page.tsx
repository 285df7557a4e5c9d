export { UsersPage as default } from "@/components/users/UsersPage";

export const metadata = { title: "Users" };
