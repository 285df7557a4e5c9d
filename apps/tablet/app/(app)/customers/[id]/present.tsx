export { PresenterScreen as default } from "@/components/presenter/PresenterScreen";
