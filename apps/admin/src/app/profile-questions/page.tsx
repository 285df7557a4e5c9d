export { QuestionsPage as default } from "@/components/questions/QuestionsPage";

export const metadata = { title: "Profile questions" };
