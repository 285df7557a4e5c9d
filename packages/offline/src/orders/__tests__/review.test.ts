import { type OrderLine, type Product, money, quoteOf } from "@sales-crm/domain";
import { describe, expect, it } from "vitest";

import { aLine, aProduct } from "../../../testing";
import { Catalogue, entryFor } from "../../catalogue/catalogue";
import { type Draft, withLineRestored, withQuote } from "../draft";
import { lineConcern, reviewDraft } from "../review";

const [juice, milk] = [aProduct(), aProduct()];
const selling = (...products: Product[]) => new Catalogue(products.map(entryFor));
const draftOf = (...lines: OrderLine[]) => ({ lines }) as unknown as Draft;

describe("what blocks Send", () => {
  it("is nothing in a sound draft", () => {
    expect(reviewDraft(draftOf(aLine(juice)), selling(juice))).toEqual({
      blocker: null,
      outdated: [],
    });
  });

  it("is the want of a line", () => {
    expect(reviewDraft(draftOf(), selling(juice)).blocker?.message).toBe("Add at least one line");
  });

  it("is a line with too many splits", () => {
    const line = aLine(milk, { splits: 12 });
    expect(reviewDraft(draftOf(aLine(juice), line), selling(juice, milk)).blocker).toEqual({
      message: "Splits must be under case size",
      line,
    });
  });

  it("is a line whose product is withdrawn", () => {
    const line = aLine(milk);
    expect(reviewDraft(draftOf(aLine(juice), line), selling(juice)).blocker).toEqual({
      message: "No longer sold",
      line,
    });
  });
});

describe("a catalogue that changed under a draft", () => {
  it.each([{ casePrice: money(2600) }, { unitPrice: money(240) }, { caseSize: 6 }])(
    "points out %o, and lets the quote be sent",
    (change) => {
      const line = aLine(juice, { splits: 8 });
      const product = { ...juice, ...change };
      expect(lineConcern(line, selling(product), null)).toEqual({ kind: "newTerms", product });
      expect(reviewDraft(draftOf(line), selling(product))).toEqual({
        blocker: null,
        outdated: [line],
      });
    },
  );

  it("checks the splits again once a smaller case is taken", () => {
    const line = aLine(juice, { splits: 8 });
    const product = { ...juice, caseSize: 6 };
    const taken = withQuote(draftOf(line), line, quoteOf(product));
    expect(lineConcern(taken.lines[0]!, selling(product), null)?.kind).toBe("quantity");
  });

  it("says nothing of a new name, or of a price that distribution does not pay", () => {
    const placed = aLine(juice, { lineType: "distribution" });
    expect(lineConcern(aLine(juice), selling({ ...juice, name: "New" }), null)).toBeNull();
    expect(lineConcern(placed, selling({ ...juice, casePrice: money(1) }), null)).toBeNull();
    expect(lineConcern(placed, selling({ ...juice, caseSize: 6 }), null)?.kind).toBe("newTerms");
  });
});

it("marks the lines that head office refused", () => {
  const [refused, sound] = [aLine(juice), aLine(milk)];
  const refusal = { code: "invalid_order", message: "No", details: { lineIds: [refused.id] } };
  expect(lineConcern(refused, selling(juice, milk), refusal)?.kind).toBe("refused");
  expect(lineConcern(sound, selling(juice, milk), refusal)).toBeNull();
});

describe("undoing a removal", () => {
  const [first, second] = [aLine(juice), aLine(milk)];

  it("puts the line back where it stood", () => {
    expect(withLineRestored(draftOf(second), first, 0).lines).toEqual([first, second]);
  });

  it("leaves a line that was entered since", () => {
    const since = aLine(juice, { cases: 7 });
    expect(withLineRestored(draftOf(since), first, 0).lines).toEqual([since]);
  });
});
