import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { customerAt, eventFormSchema, withDiaryVisits } from "../diary";
import { codeKey } from "../text";

describe("matching a location to a customer", () => {
  const codes = ["C001", "C0012", "0042", "12", "N-12", "ST ANN", "É7", "A.1+"];
  const byKey = new Map(codes.map((code) => [codeKey(code), code]));

  it.each([
    ["C001", "C001"],
    ["  c001 ", "C001"],
    ["Harbour Stores (C001), Whitby", "C001"],
    ["C0012", "C0012"],
    ["C001 – back door of C001", "C001"],
    ["Shop 0042", "0042"],
    ["n-12, High Street", "N-12"],
    ["St Ann, Leeds", "ST ANN"],
    ["é7", "É7"],
    ["Depot A.1+", "A.1+"],
  ])("finds the whole code in %j", (location, code) => {
    expect(customerAt(location, byKey)).toBe(code);
  });

  it.each(["", "C00123", "XC001", "C001é", "Shop 42", "AB1+", "12 High Street, C001"])(
    "finds no one in %j",
    (location) => expect(customerAt(location, byKey)).toBeNull(),
  );
});

describe("a day's stops and the diary", () => {
  const stop = (customerId, source) => ({
    id: customerId,
    customerId,
    source,
    calendarEventId: null,
  });
  const visit = (customerId) => ({ customerId, calendarEventId: `event of ${customerId}` });
  const follow = (stops, customerIds) =>
    withDiaryVisits(stops, customerIds.map(visit), () => "new");
  const customersOf = (stops) => stops.map(({ customerId }) => customerId).join("");

  it("puts a new visit before the later ones and keeps the rep's order", () => {
    const stops = [stop("m", "manual"), stop("c", "diary"), stop("b", "diary")];
    expect(customersOf(follow(stops, ["a", "b", "c", "d"]))).toBe("macbd");
  });

  it("has each customer once, keeps manual stops, and changes nothing the second time", () => {
    const customer = fc.constantFrom(..."abcdef");
    const day = fc.uniqueArray(fc.tuple(customer, fc.constantFrom("manual", "diary")), {
      selector: ([id]) => id,
    });
    const property = fc.property(day, fc.array(customer), (planned, visited) => {
      const stops = planned.map(([id, source]) => stop(id, source));
      const manual = stops.filter(({ source }) => source === "manual");
      const result = follow(stops, visited);
      expect(result.filter(({ source }) => source === "manual")).toEqual(manual);
      expect([...customersOf(result)].sort()).toEqual(
        [...new Set([...customersOf(manual), ...visited])].sort(),
      );
      expect(follow(result, visited)).toEqual(result);
    });
    fc.assert(property, { seed: 69 });
  });
});

describe("the event form", () => {
  const typed = {
    title: "Visit",
    day: "2027-01-12",
    time: "9:00",
    minutes: "30",
    location: "",
    calendarId: "1",
  };
  const read = (changes) => eventFormSchema.safeParse({ ...typed, ...changes });

  it.each([
    ["9:05", "09:05"],
    ["905", "09:05"],
    [" 14.30 ", "14:30"],
    ["2359", "23:59"],
  ])("reads the time %j", (time, expected) => expect(read({ time }).data?.time).toBe(expected));

  it.each([
    ["time", "24:00"],
    ["time", "9"],
    ["time", "9:60"],
    ["minutes", "0"],
    ["minutes", "1.5"],
    ["minutes", "1441"],
    ["title", " "],
    ["calendarId", ""],
  ])("refuses the %s %j", (field, value) => {
    expect(read({ [field]: value }).error?.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});
