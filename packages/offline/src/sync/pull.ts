import { type SyncPage, historyCollections } from "@sales-crm/domain";

import type { ApiClient } from "../api/api-client";
import type { Failure, Reply } from "../api/reply";
import type { Context } from "../context";
import { mergePage } from "./merge";
import { type PullState, readPullState, writePullState } from "./pull-state";
import { recoverAndSweep } from "./recover";

/** Called after each page is stored. A failure that it returns ends the pull. */
type AfterPage = (page: SyncPage, state: PullState) => Promise<Failure | null>;

/** Brings the tablet up to date, a page and a transaction at a time. */
export async function pull(
  context: Context,
  api: ApiClient,
  afterPage: AfterPage,
): Promise<Failure | null> {
  const { database, clock } = context;
  const request = async ({ since, page }: PullState): Promise<Reply<SyncPage>> => {
    const reply = await api.pull({ since: since ?? undefined, page: page ?? undefined });
    if (reply.outcome === "ok") clock.setByServer(reply.value.serverTime);
    return reply;
  };

  let state = await database.read(readPullState);
  let pending = request(state);
  for (;;) {
    const reply = await pending;
    if (reply.outcome !== "ok") {
      // An updated server may not take an old page token; starting over is always safe.
      if (reply.outcome === "refused")
        await database.write((tx) => writePullState(tx, { ...state, page: null }));
      return reply;
    }
    const page = reply.value;
    if (state.epoch !== null && state.epoch !== page.epoch) {
      state = {
        ...state,
        epoch: page.epoch,
        since: null,
        page: null,
        generation: state.generation + 1,
      };
      await database.write((tx) => writePullState(tx, state));
      pending = request(state);
      continue;
    }

    const next = advance(state, page, clock.offset);
    // The next page travels while this one is stored.
    if (next.page !== null) pending = request(next);
    await storePage(context, page, state, next);
    state = next;
    const failure = await afterPage(page, state);
    if (failure || state.page === null) return failure;
  }
}

function advance(state: PullState, page: SyncPage, clockOffset: number): PullState {
  const next = { ...state, epoch: page.epoch, page: page.nextPage, clockOffset };
  if (page.nextPage === null)
    return { ...next, since: page.cursor, ready: true, lastSyncAt: page.serverTime };
  // History comes last, so its first record shows that all else is in.
  return {
    ...next,
    ready: state.ready || historyCollections.some((name) => page.changes[name].length > 0),
  };
}

async function storePage(
  context: Context,
  page: SyncPage,
  before: PullState,
  after: PullState,
): Promise<void> {
  const endsFreshPull = before.generation > 0 && before.since === null && after.since !== null;
  await context.database.write(async (tx) => {
    await mergePage(tx, page, context.userId);
    if (endsFreshPull) await recoverAndSweep(tx, context.userId, page.serverTime);
    await writePullState(tx, after);
  });
  if (endsFreshPull) context.requestSync();
}
