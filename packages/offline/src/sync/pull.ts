import { type SyncPage, historyCollections } from "@sales-crm/domain";

import type { ApiClient } from "../api/api-client";
import type { Failure, Reply } from "../api/reply";
import type { Context } from "../context";
import { mergePage } from "./merge";
import { type PullState, readPullState, writePullState } from "./pull-state";
import { recoverAndSweep } from "./recover";

export interface StoredPage {
  page: SyncPage;
  state: PullState;
  /**
   * One more round is needed: by a recovery, to find what the server has lost or to deliver that,
   * and by a pull that was resumed, which shows the server as it was when it began.
   */
  unfinished: boolean;
}

/** Brings the tablet up to date, a page and a transaction at a time, until `afterPage` fails. */
export async function pull(
  { database, clock, userId }: Context,
  api: ApiClient,
  afterPage: (stored: StoredPage) => Promise<Failure | null>,
): Promise<Failure | null> {
  const request = async ({ since, page }: PullState): Promise<Reply<SyncPage>> => {
    const reply = await api.pull({ since: since ?? undefined, page: page ?? undefined });
    if (reply.outcome === "ok") clock.setByServer(reply.value.serverTime);
    return reply;
  };

  let state = await database.read(readPullState);
  const resumed = state.page !== null;
  let pending = request(state);
  for (;;) {
    const reply = await pending;
    if (reply.outcome !== "ok") {
      // An updated server may not take an old page token; starting over is always safe.
      if (reply.outcome === "refused" && state.page !== null) {
        const restarted = state.since === null ? afresh(state) : { ...state, page: null };
        await database.write((tx) => writePullState(tx, restarted));
      }
      return reply;
    }
    const page = reply.value;
    if (state.epoch !== null && state.epoch !== page.epoch) {
      state = { ...afresh(state), epoch: page.epoch };
      await database.write((tx) => writePullState(tx, state));
      pending = request(state);
      continue;
    }

    // Only a pull of one page shows the server at one moment, with all that was delivered before.
    const recovers = state.recovering && state.page === null && page.nextPage === null;
    const next = {
      ...advance(state, page, clock.offset),
      recovering: state.recovering && !recovers,
    };
    // The next page travels while this one is stored.
    if (next.page !== null) pending = request(next);
    await database.write(async (tx) => {
      await mergePage(tx, page, userId);
      if (recovers) await recoverAndSweep(tx, userId, page.serverTime);
      await writePullState(tx, next);
    });
    const unfinished = (state.recovering || resumed) && next.page === null;
    state = next;
    const failure = await afterPage({ page, state, unfinished });
    if (failure || state.page === null) return failure;
  }
}

/** A new generation, so that the end of the pull can tell which rows it did not bring. */
const afresh = (state: PullState): PullState => ({
  ...state,
  since: null,
  page: null,
  generation: state.generation + 1,
  recovering: true,
});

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
