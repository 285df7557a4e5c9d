import {
  type Collection,
  type SyncPage,
  type SyncQuery,
  type User,
  collections,
  historyStart,
  syncPageSchema,
} from "@sales-crm/domain";
import { z } from "zod";

import { wasEverTheirs } from "./customers";
import { journeyKey } from "./fieldwork";
import { ApiError } from "./refusal";
import type { Row, Store } from "./store";

type Sent = "changes" | "deletions" | null;

const PAGE_TOKEN = /^(\d+) (\d+) (\S+)$/;

/** Rows keep their places for ever, so a page token is a collection and a place in it. */
export function syncPage(store: Store, rep: User, query: SyncQuery, pageSize: number): unknown {
  const token = query.page ? PAGE_TOKEN.exec(query.page) : [null, 0, 0, store.cursor()];
  if (!token) throw new ApiError(400, "invalid_request", "This is not a page of a sync.");
  const since = query.since ? Date.parse(query.since) : null;
  const page = syncPageSchema.parse({
    changes: {},
    deletions: {},
    nextPage: null,
    cursor: token[3],
    epoch: `${store.restores}.${store.row("users", rep.id)!.territories?.length}`,
    serverTime: store.now(),
  });

  let room = pageSize;
  for (const [index, name] of collections.entries()) {
    if (index < Number(token[1]) || page.nextPage) continue;
    const rows = store.rows(name);
    for (
      let place = index === Number(token[1]) ? Number(token[2]) : 0;
      place < rows.length;
      place++
    ) {
      const [key, row] = rows[place]!;
      const sent = row.changedAt > (since ?? 0) ? howSent(store, rep, name, key, row) : null;
      if (!sent || (since === null && (sent === "deletions" || isOld(store, row)))) continue;
      if (room-- === 0) {
        page.nextPage = `${index} ${place} ${page.cursor}`;
        break;
      }
      (page[sent][name] as unknown[]).push(sent === "changes" ? row.record : key);
    }
  }
  return z.encode(syncPageSchema, page satisfies SyncPage);
}

function howSent(
  store: Store,
  rep: User,
  name: Collection,
  key: string,
  row: Row<Collection>,
): Sent {
  const { record } = row;
  if (name === "users") return key === rep.id ? "changes" : null;
  if (name === "journeys") return key.startsWith(journeyKey(rep.id, "")) ? "changes" : null;
  if ("customerId" in record) {
    const customer = store.row("customers", record.customerId);
    const own = "userId" in record && record.userId === rep.id;
    return own || (customer?.record.territoryId === rep.territoryId && !customer.deleted)
      ? "changes"
      : null;
  }
  if ("territoryId" in record && record.territoryId !== rep.territoryId) {
    return wasEverTheirs(store, rep, row) ? "deletions" : null;
  }
  return row.deleted ? "deletions" : "changes";
}

function isOld(store: Store, { record }: Row<Collection>): boolean {
  const at = "queuedAt" in record ? record.queuedAt : "at" in record ? record.at : null;
  return at !== null && at < historyStart(store.now());
}
