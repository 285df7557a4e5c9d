import type { Instant } from "@sales-crm/domain";

import type { Row, Store } from "./store";

type EditedRow = Row<"customers" | "journeys" | "profileAnswers">;

export const notInFuture = (store: Store, stamp: Instant): Instant =>
  stamp > store.now() ? store.now() : stamp;

/** A stamp that was taken before is a replay. From the future, it would otherwise win again. */
export const isLatestEdit = (store: Store, row: EditedRow | undefined, stamp: Instant): boolean =>
  !row || (!row.postedStamps?.includes(stamp) && notInFuture(store, stamp) >= row.record.updatedAt);

export const withPostedStamp = (
  row: EditedRow | undefined,
  stamp: Instant,
): Pick<EditedRow, "postedStamps"> => ({ postedStamps: [...(row?.postedStamps ?? []), stamp] });
