import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatMoney, moneyField, moneyFromText, moneyToText, priceField } from "..";
import { seeded } from "./arbitraries";

describe("money", () => {
  it("survives the wire exactly, up to the largest order", () => {
    const amounts = fc.integer({ min: -2e15, max: 2e15 });
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(moneyField.parse(moneyToText(amount))).toBe(amount);
      }),
      seeded,
    );
  });

  it.each([
    ["0.00", 0],
    ["0.07", 7],
    ["1.10", 110],
    ["60.50", 6050],
    ["-4.00", -400],
  ])("reads and writes %s", (text, amount) => {
    expect(moneyFromText(text)).toBe(amount);
    expect(moneyToText(amount)).toBe(text);
  });

  it.each([60.5, "60.5", "60", "60.505", "1,260.50", "1e3", " 1.00", "", null])(
    "refuses %j on the wire and says what it wants",
    (value) => {
      expect(moneyField.safeParse(value).error.issues[0].message).toContain("two decimals");
    },
  );

  it("holds a price between 0.00 and 999,999.99", () => {
    expect(priceField.parse("999999.99")).toBe(99_999_999);
    for (const price of ["1000000.00", "-0.01"]) {
      expect(priceField.safeParse(price).error.issues[0].message).toContain("999999.99");
    }
  });

  it.each([
    [6050, "GBP", "£60.50"],
    [123_456_789, "USD", "$1,234,567.89"],
    [-400, "EUR", "−€4.00"],
    [100_000, "CHF", "CHF 1,000.00"],
  ])("shows %i %s as %s", (amount, currency, shown) => {
    expect(formatMoney(amount, currency)).toBe(shown);
  });
});
