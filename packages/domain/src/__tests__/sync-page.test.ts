import { expect, it } from "vitest";

import { receivedPageSchema, syncPageSchema } from "..";

const id = "0b9f6c1e-52d7-4a38-9c41-7e2a5d80f3b6";
const at = "2027-01-04T09:30:00.000Z";
const quote = { sku: "007", name: "Tea", caseSize: 12, casePrice: "24.00", unitPrice: "2.50" };

function wirePage(lineTotal = "60.50") {
  const product = { id, ...quote, description: "", category: null, imageUrl: null };
  const line = { id, productId: id, lineType: "sale", cases: 2, splits: 5, ...quote, lineTotal };
  const order = { id, customerId: id, userId: id, status: "sent", note: null, total: "60.50" };
  return {
    changes: {
      products: [{ ...product, active: true, slideOrder: 0 }],
      orders: [{ ...order, createdAt: at, queuedAt: at, sentAt: at, lines: [line] }],
    },
    deletions: {},
    nextPage: null,
    cursor: at,
    epoch: "1",
    serverTime: at,
  };
}

it("reads a page as the full check would, with all its money in minor units", () => {
  const page = receivedPageSchema.parse(wirePage());
  expect(page).toEqual(syncPageSchema.parse(wirePage()));
  expect(page.changes.orders[0].lines[0]).toMatchObject({ casePrice: 2400, lineTotal: 6050 });
});

it.each(["60.5", "60", "", null, 60])("refuses a page with %j for an amount", (amount) => {
  expect(receivedPageSchema.safeParse(wirePage(amount)).success).toBe(false);
});

it("refuses a page whose collection is no list", () => {
  expect(receivedPageSchema.safeParse({ ...wirePage(), changes: { users: {} } }).success).toBe(
    false,
  );
});
