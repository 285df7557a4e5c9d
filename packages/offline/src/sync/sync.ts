import type { Instant, SyncPage } from "@sales-crm/domain";

import type { ApiClient } from "../api/api-client";
import type { Failure } from "../api/reply";
import type { Context } from "../context";
import { messageOf } from "../errors";
import { Listeners } from "../listeners";
import { Push } from "../outbox/push";
import { type StoredPage, pull } from "./pull";
import type { PullState } from "./pull-state";
import { nextRoundDelay } from "./schedule";

export interface SyncStatus {
  /** What the last request showed, not what the device believes. */
  connection: "unknown" | "online" | "offline";
  running: boolean;
  /** The server no longer takes the token. Nothing is sent until the rep signs in again. */
  unauthorised: boolean;
  /** The catalogue and the customers have arrived once, so the rep can work. */
  ready: boolean;
  /** What the current or last round has pulled. */
  pulled: { customers: number; products: number; orders: number };
  lastSyncAt: Instant | null;
  /** Why the last round did not finish its work. */
  lastError: string | null;
}

const NOTHING_PULLED = { customers: 0, products: 0, orders: 0 };

/** Runs rounds, one at a time: push first, then pull. */
export class Sync {
  readonly statusChanges = new Listeners<SyncStatus>();
  status: SyncStatus;

  private rounds: Promise<void> | null = null;
  private roundWanted = false;
  private failedRounds = 0;
  private mode: "manual" | "automatic" | "stopped" = "manual";
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: Context,
    private readonly api: ApiClient,
    { ready, lastSyncAt }: PullState,
  ) {
    this.status = {
      connection: "unknown",
      running: false,
      unauthorised: false,
      ready,
      pulled: NOTHING_PULLED,
      lastSyncAt,
      lastError: null,
    };
  }

  /** From now on, rounds start by themselves: at once, for new work, and on a timer. */
  start(): void {
    this.mode = "automatic";
    this.request();
  }

  /** For a hint that a round is worth trying: new work, a change of network, the foreground. */
  request(): void {
    if (this.mode === "automatic") void this.now();
  }

  /** Resolves when a round that began after this call has ended. Never rejects: see `status`. */
  now(): Promise<void> {
    this.roundWanted = true;
    this.rounds ??= Promise.resolve().then(() => this.runWantedRounds());
    return this.rounds;
  }

  async stop(): Promise<void> {
    this.mode = "stopped";
    clearTimeout(this.timer);
    this.api.abort();
    await this.rounds;
  }

  private async runWantedRounds(): Promise<void> {
    clearTimeout(this.timer);
    while (this.roundWanted && this.mode !== "stopped" && !this.status.unauthorised) {
      this.roundWanted = false;
      this.update({ running: true, pulled: NOTHING_PULLED });
      const result = await this.round().catch((error: unknown) => ({
        lastError: messageOf(error),
      }));
      this.failedRounds = result.lastError ? this.failedRounds + 1 : 0;
      this.update({ ...result, running: this.roundWanted });
    }
    this.rounds = null;
    if (this.status.running) this.update({ running: false });
    if (this.mode === "automatic" && !this.status.unauthorised) {
      this.timer = setTimeout(
        () => this.request(),
        nextRoundDelay(this.failedRounds, Math.random()),
      );
    }
  }

  private async round(): Promise<Partial<SyncStatus>> {
    const push = new Push(this.context.database, this.api, () => {
      if (this.status.connection !== "online") this.update({ connection: "online" });
    });
    const afterPage = async ({ page, state, unfinished }: StoredPage): Promise<Failure | null> => {
      this.notePage(page, state);
      this.roundWanted ||= unfinished;
      // An order sent during a long pull leaves between two pages, as does work that a page frees.
      return push.drain();
    };
    const failure = (await push.drain()) ?? (await pull(this.context, this.api, afterPage));
    return {
      connection: failure?.outcome === "unreachable" ? "offline" : "online",
      unauthorised: failure?.outcome === "unauthorised",
      lastError: failure?.message ?? push.lastError,
    };
  }

  private notePage({ changes }: SyncPage, { ready, lastSyncAt }: PullState): void {
    const { customers, products, orders } = this.status.pulled;
    const pulled = {
      customers: customers + changes.customers.length,
      products: products + changes.products.length,
      orders: orders + changes.orders.length,
    };
    this.update({ connection: "online", ready, lastSyncAt, pulled });
  }

  private update(change: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...change };
    this.statusChanges.emit(this.status);
  }
}
