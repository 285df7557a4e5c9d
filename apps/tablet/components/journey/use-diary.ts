import type { Day, DiaryEvent } from "@sales-crm/domain";

import { useCalendarQuery, useRereadCalendar } from "@/components/calendar/calendar-queries";
import { HAS_DIARY, askForAccess, readDay } from "@/lib/device/calendar";
import { useEngine, useSettings } from "@/lib/engine";
import { usePreference } from "@/stores/preferences";
import { toastError } from "@/stores/prompts";

export interface Diary {
  /** IO69. */
  offered: boolean;
  switchedOn: boolean;
  switchTo: (on: boolean) => void;
  /** False while the plan falls back to manual stops. */
  inUse: boolean;
  disconnected: boolean;
  unmatched: DiaryEvent[];
  /** Gives an event to a customer, or with null to no one. */
  link: (eventId: string, customerId: string | null) => void;
}

/** Keeps a day's diary stops in step with the calendar, which it touches only while switched on. */
export function useDiary(day: Day): Diary {
  const { diary } = useEngine();
  const offered = useSettings().io69CalendarEnabled;
  const [switchedOn, setSwitchedOn] = usePreference("diaryOn");
  const reread = useRereadCalendar();
  const enabled = offered && switchedOn && HAS_DIARY;
  const { data: unmatched = [], isError } = useCalendarQuery(
    ["diary", day],
    async () => diary.apply(day, await readDay(day)),
    { topics: ["customers"], enabled },
  );
  const inUse = enabled && !isError;
  return {
    offered,
    switchedOn,
    switchTo: (on) => {
      if (on) askForAccess().then(() => setSwitchedOn(true), toastError);
      else setSwitchedOn(false);
    },
    inUse,
    disconnected: enabled && isError,
    unmatched: inUse ? unmatched : [],
    link: (eventId, customerId) => void diary.link(eventId, customerId).then(reread, toastError),
  };
}
