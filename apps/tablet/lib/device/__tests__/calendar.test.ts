import { Platform } from "react-native";

import { nativeCalendar } from "@/testing/calendar";

import { readDay, writableCalendars } from "../calendar";

const WEEK = ["2027-01-11", "2027-01-12", "2027-01-13", "2027-01-14"];
const local = (time) => new Date(time).toISOString();
const eventsEachDay = async (days) =>
  (await Promise.all(days.map(readDay))).map(({ length }) => length);

afterEach(() => {
  nativeCalendar.reset();
  jest.restoreAllMocks();
});

describe.each(["ios", "android"])("the calendar on %s", (system) => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", system));

  it("shows an all-day event on Tuesday alone, west of UTC", async () => {
    expect(new Date("2027-01-12").getTimezoneOffset()).toBeGreaterThan(0);
    nativeCalendar.addAllDayEvent("2027-01-12", { location: "C001" });
    expect(await eventsEachDay(WEEK)).toEqual([0, 1, 0, 0]);
    expect(await readDay("2027-01-12")).toMatchObject([{ title: "", startsAt: null }]);
  });

  it("shows an event on each day that it covers, but not the one at whose start it ends", async () => {
    nativeCalendar.addEvent({
      startDate: local("2027-01-11T22:00"),
      endDate: local("2027-01-13T00:00"),
    });
    expect(await eventsEachDay(WEEK)).toEqual([1, 1, 0, 0]);
  });

  it("keeps a late event on its own day when the clocks change", async () => {
    nativeCalendar.addEvent({
      startDate: local("2027-11-07T23:30"),
      endDate: local("2027-11-07T23:45"),
    });
    expect(await eventsEachDay(["2027-11-06", "2027-11-07", "2027-11-08"])).toEqual([0, 1, 0]);
  });

  it("leaves out a cancelled event", async () => {
    nativeCalendar.addAllDayEvent("2027-01-12", { status: "canceled" });
    expect(await readDay("2027-01-12")).toEqual([]);
  });

  it("has an empty diary and nowhere to write when there is no calendar", async () => {
    nativeCalendar.calendars = [];
    expect(await readDay("2027-01-12")).toEqual([]);
    expect(await writableCalendars()).toEqual([]);
  });
});
