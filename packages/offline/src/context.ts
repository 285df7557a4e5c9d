import type { Clock } from "./clock";
import type { LocalDatabase } from "./database/local-database";

/** What every part of the engine works with. */
export interface Context {
  database: LocalDatabase;
  clock: Clock;
  userId: string;
  newId: () => string;
  /** Says that something is ready to go, so that a round starts without waiting for the timer. */
  requestSync: () => void;
}
