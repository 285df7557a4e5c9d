export { SurveysPage as default } from "@/components/surveys/SurveysPage";

export const metadata = { title: "Surveys" };
