export { RecordCallScreen as default } from "@/components/calls/RecordCallScreen";
