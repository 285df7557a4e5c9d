import {
  type Day,
  type Instant,
  type Money,
  type Settings,
  dayInZone,
  defaultSettings,
  formatMoney,
  localDayStart,
} from "@sales-crm/domain";
import { createContext, use, useMemo } from "react";

export const SETTINGS_PATH = "/office/settings";

export const SettingsContext = createContext<Settings>(defaultSettings);

interface Company {
  settings: Settings;
  today: Day;
  amount: (amount: Money) => string;
  /** "31 Jan 2027, 09:30" in the company's time zone, wherever this browser is. */
  time: (instant: Instant) => string;
}

const DAY_PARTS = { day: "numeric", month: "short", year: "numeric" } as const;
const dayFormat = new Intl.DateTimeFormat("en-GB", DAY_PARTS);

export const formatDay = (day: Day): string => dayFormat.format(localDayStart(day));

export function useCompany(): Company {
  const settings = use(SettingsContext);
  const { currency, timeZone } = settings;
  const timeFormat = useMemo(
    () =>
      new Intl.DateTimeFormat("en-GB", {
        ...DAY_PARTS,
        hour: "2-digit",
        minute: "2-digit",
        timeZone,
      }),
    [timeZone],
  );
  return {
    settings,
    today: dayInZone(new Date().toISOString(), timeZone),
    amount: (amount) => formatMoney(amount, currency),
    time: (instant) => timeFormat.format(new Date(instant)),
  };
}
