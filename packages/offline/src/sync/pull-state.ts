import type { Instant } from "@sales-crm/domain";

import type { Reader, Transaction } from "../database/local-database";

/** Where pulling stands. It is stored with each page, so that a pull that is cut off resumes. */
export interface PullState {
  epoch: string | null;
  /** Null until a fresh pull has reached its end. */
  since: Instant | null;
  page: string | null;
  /** Counts the fresh pulls after the first. */
  generation: number;
  /** What the last fresh pull did not bring has yet to be delivered again, or cleared. */
  recovering: boolean;
  /** The catalogue and the customers have arrived once, so the rep can work. */
  ready: boolean;
  clockOffset: number;
  lastSyncAt: Instant | null;
}

export async function readPullState(reader: Reader): Promise<PullState> {
  const [row] = await reader.query<PullState>("SELECT * FROM pullState");
  return { ...row!, recovering: Boolean(row!.recovering), ready: Boolean(row!.ready) };
}

export async function writePullState(tx: Transaction, state: PullState): Promise<void> {
  await tx.query(
    `UPDATE pullState
     SET epoch = ?, since = ?, page = ?, generation = ?, recovering = ?, ready = ?,
       clockOffset = ?, lastSyncAt = ?`,
    state.epoch,
    state.since,
    state.page,
    state.generation,
    Number(state.recovering),
    Number(state.ready),
    state.clockOffset,
    state.lastSyncAt,
  );
}
