import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { z } from "zod";

import {
  canMove,
  describeQuantity,
  inWholeCases,
  limits,
  orderContent,
  orderProblems,
  orderReference,
  orderTotal,
  orderUploadSchema,
  priceLine,
  quantitySchema,
} from "..";
import { seeded, validLines } from "./arbitraries";

function line(changes = {}) {
  const terms = { caseSize: 12, casePrice: 2400, unitPrice: 250 };
  const ids = { id: randomUUID(), productId: randomUUID() };
  const unpriced = { ...ids, lineType: "sale", cases: 2, splits: 5, ...terms, ...changes };
  return { lineTotal: priceLine(unpriced), ...unpriced };
}

const orderOf = (lines) => ({
  id: randomUUID(),
  customerId: randomUUID(),
  createdAt: "2027-01-31T09:00:00.000Z",
  queuedAt: "2027-01-31T09:02:00.000Z",
  note: null,
  total: orderTotal(lines),
  lines,
});

const messages = (order) => orderProblems(order).map((problem) => problem.message);

describe("pricing", () => {
  it("charges cases and splits, and nothing for distribution", () => {
    expect(line().lineTotal).toBe(6050);
    expect(line({ lineType: "distribution" }).lineTotal).toBe(0);
    expect(line({ cases: 0, splits: 3, unitPrice: 110 }).lineTotal).toBe(330);
  });

  const exactTotal = (lines) =>
    lines
      .filter(({ lineType }) => lineType === "sale")
      .map((l) => BigInt(l.cases) * BigInt(l.casePrice) + BigInt(l.splits) * BigInt(l.unitPrice))
      .reduce((sum, amount) => sum + amount, 0n);

  it("agrees with exact arithmetic on any order", () => {
    fc.assert(
      fc.property(validLines, (lines) => {
        expect(BigInt(orderTotal(lines))).toBe(exactTotal(lines));
      }),
      seeded,
    );
  });

  it("stays exact with every figure at its limit", () => {
    const { quantity, caseSize, priceInMinorUnits: price, orderLines } = limits;
    const most = {
      cases: quantity,
      splits: quantity,
      caseSize,
      casePrice: price,
      unitPrice: price,
    };
    const order = orderOf(Array.from({ length: orderLines }, () => line(most)));
    const received = orderUploadSchema.parse(z.encode(orderUploadSchema, order));
    expect(BigInt(received.total)).toBe(exactTotal(order.lines));
    expect(orderProblems(received)).toEqual([]);
  });
});

describe("order rules", () => {
  it("pass any valid order, before and after the wire", () => {
    fc.assert(
      fc.property(validLines, (lines) => {
        const order = orderOf(lines);
        const json = JSON.stringify(z.encode(orderUploadSchema, order));
        expect(orderUploadSchema.parse(JSON.parse(json))).toEqual(order);
        expect(orderProblems(order)).toEqual([]);
      }),
      seeded,
    );
  });

  it("name the line whose total is a penny out", () => {
    fc.assert(
      fc.property(validLines, fc.nat(), (lines, pick) => {
        const wrong = lines[pick % lines.length];
        const changed = lines.map((l) => (l === wrong ? { ...l, lineTotal: l.lineTotal + 1 } : l));
        expect(orderProblems(orderOf(changed)).map(({ lineId }) => lineId)).toEqual([wrong.id]);
      }),
      seeded,
    );
  });

  it.each([
    ["no lines", [], "Add at least one line"],
    ["a full case of splits", [line({ splits: 12 })], "Splits must be under case size"],
    ["a split of a single", [line({ caseSize: 1, splits: 1 })], "Splits must be under case size"],
    ["no quantity", [line({ cases: 0, splits: 0 })], "Enter at least one case or split"],
    ["a shared id", [line({ id: "a" }), line({ id: "a" })], "Two lines share an id"],
    [
      "too many lines",
      Array.from({ length: 1001 }, () => line()),
      "An order can have at most 1,000 lines",
    ],
  ])("refuse %s", (_, lines, message) => {
    expect(messages(orderOf(lines))).toEqual([message]);
  });

  it("allow a product once for each line type", () => {
    const productId = randomUUID();
    const lines = [line({ productId }), line({ productId, lineType: "distribution" })];
    expect(messages(orderOf(lines))).toEqual([]);
    expect(messages(orderOf([...lines, line({ productId })]))).toEqual([
      "This product already has a sale line",
    ]);
  });

  it("give both figures for a wrong total", () => {
    expect(messages({ ...orderOf([line()]), total: 6000 })).toEqual([
      "The order total is 60.00 but should be 60.50",
    ]);
  });

  it.each([-1, 1.5, 10_000, Number.NaN, "2"])("refuse %j cases", (cases) => {
    expect(quantitySchema.safeParse({ cases, splits: 0 }).error.issues[0].message).toBe(
      "Cases must be a whole number from 0 to 9,999",
    );
  });
});

describe("quantities", () => {
  it("keep their units when splits become cases", () => {
    const count = fc.integer({ min: 0, max: limits.quantity });
    fc.assert(
      fc.property(count, count, fc.integer({ min: 1, max: 100 }), (cases, splits, caseSize) => {
        const whole = inWholeCases({ cases, splits }, caseSize);
        expect(whole.cases * caseSize + whole.splits).toBe(cases * caseSize + splits);
        expect(whole.splits).toBeLessThan(caseSize);
      }),
      seeded,
    );
  });

  it("read as words", () => {
    expect(describeQuantity({ cases: 1, splits: 5 })).toBe("1 case + 5 splits");
    expect(describeQuantity({ cases: 0, splits: 1 })).toBe("1 split");
  });
});

describe("an order's identity", () => {
  it("gives a short reference from the id", () => {
    expect(orderReference("3f2a91c4-0000-4000-8000-000000000000")).toBe("3F2A-91C4");
  });

  it("ignores what the server may correct or fill in, and nothing else", () => {
    const order = orderOf([line()]);
    const withLine = (changes) => ({ ...order, lines: [{ ...order.lines[0], ...changes }] });
    const corrected = { ...withLine({ sku: "J-1", name: "Juice" }), queuedAt: order.createdAt };
    expect(orderContent(corrected)).toBe(orderContent(order));

    const others = [
      { ...order, note: "Side door" },
      { ...order, customerId: randomUUID() },
      ...["cases", "splits", "caseSize", "casePrice", "unitPrice"].map((key) =>
        withLine({ [key]: 7 }),
      ),
      withLine({ lineType: "distribution" }),
    ];
    for (const other of others) expect(orderContent(other)).not.toBe(orderContent(order));
  });

  it("never goes back once head office has it", () => {
    expect(canMove("failed", "draft")).toBe(true);
    expect(canMove("sent", "accepted")).toBe(true);
    for (const from of ["sent", "accepted"]) {
      for (const to of ["draft", "queued", "failed", "sent"]) expect(canMove(from, to)).toBe(false);
    }
  });
});
