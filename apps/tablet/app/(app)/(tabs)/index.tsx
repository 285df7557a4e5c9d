export { JourneyScreen as default } from "@/components/journey/JourneyScreen";
