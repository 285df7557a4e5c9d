import { limits, money, moneyToText, priceField, formatMoney } from "@sales-crm/domain";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { onePerLine, optionalText, price, wholeNumber } from "../typing";

describe("a typed price", () => {
  it.each([
    ["24", "24.00"],
    ["24.5", "24.50"],
    ["24.", "24.00"],
    [".5", "0.50"],
    ["0", "0.00"],
    ["007.10", "7.10"],
    ["2,5", "2.50"],
    [" £1,234.5 ", "1234.50"],
    ["19,99 €", "19.99"],
  ])("reads %j as %s", (typed, wire) => {
    expect(price.read(typed)).toBe(wire);
  });

  it.each(["", ".", "£", "1,234", "1.234", "1.2.3", "1e3", "-1", "-1.00", "12 50", "1000000"])(
    "never makes a price of %j",
    (typed) => {
      expect(priceField.safeParse(price.read(typed)).success).toBe(false);
    },
  );

  it("reads back every price that the panel shows", () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: limits.priceInMinorUnits }), (minorUnits) => {
        const amount = money(minorUnits);
        expect(price.read(formatMoney(amount, "GBP"))).toBe(moneyToText(amount));
      }),
      { seed: 1 },
    );
  });
});

describe("other typed values", () => {
  it("makes a number of digits alone", () => {
    expect([" 12 ", "-3", "1.5", "1e3", ""].map(wholeNumber.read)).toEqual([
      12,
      -3,
      "1.5",
      "1e3",
      "",
    ]);
  });

  it("takes an answer from each line that is not blank", () => {
    expect(onePerLine.read(" Small \n\nLarge\n")).toEqual(["Small", "Large"]);
  });

  it("reads a blank optional field as nothing", () => {
    expect(optionalText.read("  ")).toBeNull();
  });
});
