import assert from "node:assert/strict";

import { type Collection, type Order, collections, orderTotal } from "@sales-crm/domain";

import type { Draft } from "../../src/orders/draft";
import { collectionOf } from "../../src/outbox/kinds";
import type { OutboxEntry } from "../../src/outbox/outbox";
import { type Stored, surveyResponseKey, tables } from "../../src/records/tables";
import { type Pulled, pullAll } from "../head-office";
import type { Rep, World } from "./world";

/** The only reasons for which the rep's work may fail, given what head office does here. */
const REASONS = ["product_unavailable", "code_in_use"];
/** A restore can forget that a customer was ever in the rep's territory. */
const REASONS_AFTER_RESTORE = [...REASONS, "unknown_customer", "forbidden"];

/** Throws unless the rep's tablet and head office stand as promised, now that the faults are over. */
export async function checkPromises(world: World, rep: Rep): Promise<void> {
  const { engine, session } = rep.tablet;
  const outbox = await engine.outbox.list();
  const pulled = await pullAll(world.server.transport, session.token);
  checkOutbox(outbox, world.restored ? REASONS_AFTER_RESTORE : REASONS);
  await checkOrders(rep, await world.server.office.ordersOf(rep.user.id), outbox);
  await checkDrafts(rep);
  checkOtherWork(world, rep, pulled, outbox);
  for (const name of collections) checkAgreement(rep, name, pulled, outbox);
}

function checkOutbox(outbox: OutboxEntry[], reasons: string[]): void {
  for (const item of outbox) {
    const cause = item.refusal
      ? item
      : outbox.find(({ recordId }) => item.heldBack && recordId === item.customerId);
    assert(cause?.refusal && cause.lastError, `A waiting ${item.kind} is stuck with no reason`);
    assert(
      reasons.includes(cause.refusal.code),
      `A ${item.kind} failed with ${cause.refusal.code}`,
    );
  }
}

const asked = ({ customerId, lines }: Draft | Order): unknown => ({ customerId, lines });

async function checkOrders(rep: Rep, received: Order[], outbox: OutboxEntry[]): Promise<void> {
  for (const [id, draft] of rep.queued) {
    const shown = await rep.tablet.engine.orders.find(id);
    const lineId = draft.lines[0]!.id;
    const copies = received.filter((order) => order.id === id || order.lines[0]?.id === lineId);
    assert(copies.length <= 1, "Head office has an order twice");
    assert(shown, "A queued order is gone from the tablet");
    assert.deepEqual(shown.lines, draft.lines, "An order changed on the tablet");
    if (outbox.some(({ recordId }) => recordId === id)) {
      assert.equal(copies.length, 0, "Head office has an order that the tablet shows as unsent");
      continue;
    }
    const [copy] = copies;
    assert(copy, "A queued order never reached head office");
    assert.deepEqual(asked(copy), asked(draft), "An order changed on its way");
    assert.deepEqual([copy.total, copy.status], [orderTotal(draft.lines), shown.status]);
  }
  assert(
    received.every(({ id }) => rep.queued.has(id)),
    "Head office has an order that was never queued",
  );
}

async function checkDrafts({ tablet: { engine }, drafts }: Rep): Promise<void> {
  for (const [id, draft] of drafts) {
    const found = await engine.drafts.find(id);
    assert(found, "A draft is lost");
    assert.deepEqual(asked(found), asked(draft), "A draft has changed");
  }
  assert.equal((await engine.drafts.list()).length, drafts.size, "A draft has come back");
}

function checkOtherWork(world: World, rep: Rep, { changes }: Pulled, outbox: OutboxEntry[]): void {
  const unsent = new Set(outbox.map(({ recordId }) => recordId));
  assert.deepEqual(
    changes.calls.flatMap(({ id, userId }) => (userId === rep.user.id ? [id] : [])).sort(),
    [...rep.calls.keys()].filter((id) => !unsent.has(id)).sort(),
    "Head office does not have each call once",
  );
  // A restore may lose the response of another rep that had stood in this one's place.
  if (world.restored) return;
  const listed = new Set(changes.customers.map(({ id }) => id));
  const answered = new Set(changes.surveyResponses.map(surveyResponseKey));
  for (const customerId of listed) {
    const key = surveyResponseKey({ surveyId: world.survey.id, customerId });
    assert(
      !rep.answeredSurveys.has(key) || unsent.has(key) || answered.has(key),
      "A survey response is lost",
    );
  }
}

/** Apart from what is still unsent, the tablet holds exactly what a first sync would bring. */
function checkAgreement<Name extends Collection>(
  { tablet }: Rep,
  name: Name,
  { changes }: Pulled,
  outbox: OutboxEntry[],
): void {
  const stored = tablet.disk.rows<{ id: string; data: string }>(
    `SELECT id, data FROM ${name} WHERE NOT gone`,
  );
  const ours = new Map(stored.map(({ id, data }) => [id, JSON.parse(data)]));
  const theirs = new Map(
    (changes[name] as Stored<Name>[]).map((record) => [tables[name].key(record), record]),
  );
  for (const { kind, recordId } of outbox) {
    if (collectionOf[kind] === name) for (const side of [ours, theirs]) side.delete(recordId);
  }
  // What the rep answered about a customer that has since left them is never sent back.
  if (name === "profileAnswers" || name === "surveyResponses") {
    const listed = new Set(changes.customers.map(({ id }) => id));
    for (const [key, { customerId }] of ours) {
      if (!listed.has(customerId) && !theirs.has(key)) ours.delete(key);
    }
  }
  try {
    assert.deepEqual(
      Object.fromEntries(ours),
      JSON.parse(JSON.stringify(Object.fromEntries(theirs))),
    );
  } catch (cause) {
    throw new Error(`The tablet and the server disagree about ${name}`, { cause });
  }
}
