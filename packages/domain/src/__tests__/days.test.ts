import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  dayInZone,
  dayStartInZone,
  historyStart,
  isTimeZone,
  monthStart,
  shiftDay,
  weekStart,
} from "..";
import { seeded } from "./arbitraries";

const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => shiftDay("2024-01-01", days));
const anyZone = fc.constantFrom(
  "UTC",
  "Europe/London",
  "Pacific/Auckland",
  "America/Santiago",
  "Asia/Kathmandu",
);

describe("days", () => {
  it("begin in a zone at the moment when the day before ends", () => {
    fc.assert(
      fc.property(anyDay, anyZone, (day, zone) => {
        const start = dayStartInZone(day, zone);
        const justBefore = new Date(Date.parse(start) - 1).toISOString();
        expect([dayInZone(justBefore, zone), dayInZone(start, zone)]).toEqual([
          shiftDay(day, -1),
          day,
        ]);
      }),
      seeded,
    );
  });

  it("belong to the week that began on Monday", () => {
    expect(weekStart("2027-01-03")).toBe("2026-12-28");
    expect(weekStart("2027-01-04")).toBe("2027-01-04");
  });

  it("step through months of any length", () => {
    expect(monthStart("2027-03-31", -1)).toBe("2027-02-01");
    expect(shiftDay("2028-02-28", 1)).toBe("2028-02-29");
  });

  it("keep twelve full months of history in every zone", () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 10, max: 23 }), anyZone, (day, hour, zone) => {
        for (const now of [`${day}T00:00:00.000Z`, `${day}T${hour}:00:00.000Z`]) {
          const needed = dayStartInZone(monthStart(dayInZone(now, zone), -12), zone);
          expect(historyStart(now) <= needed).toBe(true);
        }
      }),
      seeded,
    );
  });

  it("know a named zone from a typing mistake or a bare offset", () => {
    expect(["Europe/London", "Europe/Lundon", "+01:00"].map(isTimeZone)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
