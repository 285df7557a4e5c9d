export { CalendarEventScreen as default } from "@/components/calendar/CalendarEventScreen";
