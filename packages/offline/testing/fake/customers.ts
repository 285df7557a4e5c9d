import {
  CODE_IN_USE,
  type Customer,
  type CustomerUpload,
  type Instant,
  type Receipt,
  type User,
  codeKey,
  historyCollections,
  repEditableFields,
} from "@sales-crm/domain";

import { isLatestEdit, notInFuture, withPostedStamp } from "./edits";
import { ApiError } from "./refusal";
import type { Row, Store } from "./store";

export function wasEverTheirs(
  store: Store,
  rep: User,
  customer: Pick<Row<"customers">, "territories">,
): boolean {
  const { territories = [] } = store.row("users", rep.id)!;
  return territories.some((id) => customer.territories?.includes(id));
}

export function repsCustomer(store: Store, rep: User, id: string): Customer {
  const row = store.row("customers", id);
  if (row && wasEverTheirs(store, rep, row)) return row.record;
  throw new ApiError(422, "unknown_customer", "Head office does not have this customer for you.");
}

/** With orders, a deleted customer is only hidden, and keeps its code. */
export function putCustomer(store: Store, record: Customer): void {
  const deleted =
    record.deletedAt !== null &&
    !store.list("orders").some(({ customerId }) => customerId === record.id);
  const before = store.row("customers", record.id);
  store.put("customers", record.id, { record, deleted });
  if (!before || (before.record.territoryId === record.territoryId && before.deleted === deleted))
    return;
  for (const name of historyCollections) {
    for (const [key, row] of store.rows(name)) {
      if ("customerId" in row.record && row.record.customerId === record.id) store.put(name, key);
    }
  }
}

export function requireFreeCode(store: Store, customer: Customer): void {
  if (customer.deletedAt) return;
  const taken = store
    .list("customers")
    .some(({ id, code }) => id !== customer.id && codeKey(code) === codeKey(customer.code));
  if (taken) throw new ApiError(409, "code_in_use", CODE_IN_USE, { fields: { code: CODE_IN_USE } });
}

export function noteVisit(store: Store, customer: Customer, at: Instant): void {
  const lastVisitAt = customer.lastVisitAt && customer.lastVisitAt > at ? customer.lastVisitAt : at;
  putCustomer(store, { ...customer, lastVisitAt });
}

export function receiveCustomer(store: Store, rep: User, upload: CustomerUpload): Receipt {
  const { editedFields = repEditableFields, ...posted } = upload;
  const row = store.row("customers", posted.id);
  const territoryId = row?.record.territoryId ?? rep.territoryId;
  if (!territoryId || (row && !wasEverTheirs(store, rep, row))) {
    throw new ApiError(403, "forbidden", "This customer is not in your territory.");
  }

  if (row && (editedFields.length === 0 || !isLatestEdit(store, row, posted.updatedAt))) {
    store.put("customers", posted.id);
    return { id: posted.id };
  }
  const edits = Object.fromEntries(editedFields.map((field) => [field, posted[field]]));
  const record = {
    ...(row ? { ...row.record, ...edits } : { ...posted, territoryId }),
    updatedAt: notInFuture(store, posted.updatedAt),
  };
  requireFreeCode(store, record);
  putCustomer(store, record);
  store.put("customers", record.id, withPostedStamp(row, posted.updatedAt));
  return { id: record.id };
}
