export { SignedInLayout as default } from "@/components/shell/SignedInLayout";
