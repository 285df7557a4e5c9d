import {
  CODE_IN_USE,
  type Customer,
  type RepEditableField,
  codeKey,
  repEditableFields,
} from "@sales-crm/domain";

import type { Clock } from "../clock";
import type { Reader, Transaction } from "../database/local-database";
import { RuleError } from "../errors";
import { storeAndQueue } from "../outbox/items";
import { findRecord } from "../records/store";
import { findCodeHolder } from "./queries";

export async function requireCustomer(reader: Reader, id: string): Promise<Customer> {
  const customer = await findRecord(reader, "customers", id);
  if (!customer) throw new RuleError("This customer is no longer on this tablet.");
  return customer;
}

export async function requireFreeCode(
  reader: Reader,
  code: string,
  customerId: string,
): Promise<void> {
  if (await findCodeHolder(reader, code, customerId)) throw new RuleError(CODE_IN_USE, "code");
}

/** Queues the fields that really differ, so that head office's changes to the others stand. */
export async function editCustomer(
  tx: Transaction,
  clock: Clock,
  id: string,
  changes: Partial<Pick<Customer, RepEditableField>>,
): Promise<void> {
  const before = await requireCustomer(tx, id);
  const after = { ...before, ...changes, updatedAt: clock.stampAfter(before.updatedAt) };
  const edited = repEditableFields.filter(
    (field) => (before[field] ?? "") !== (after[field] ?? ""),
  );
  if (edited.length === 0) return;
  if (codeKey(after.code) !== codeKey(before.code)) await requireFreeCode(tx, after.code, id);
  await storeAndQueue(tx, "customer", after, clock.now(), edited);
}
