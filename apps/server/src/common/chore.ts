import { Logger } from "@nestjs/common";

import { withoutQuery } from "../db/failures";

/** Work that is repeated in the background, one run at a time. A failure is logged and tried again. */
export class Chore {
  private timer?: NodeJS.Timeout;
  private running = Promise.resolve();
  private readonly stopping = new AbortController();

  constructor(
    private readonly name: string,
    private readonly everyMs: number,
    private readonly work: (stopping: AbortSignal) => Promise<void>,
  ) {}

  start(afterMs = this.everyMs): void {
    if (this.stopping.signal.aborted) return;
    this.timer = setTimeout(() => {
      this.running = this.work(this.stopping.signal)
        .catch((error: unknown) => Logger.error(String(withoutQuery(error)), this.name))
        .then(() => this.start());
    }, afterMs).unref();
  }

  stop(): Promise<void> {
    this.stopping.abort();
    clearTimeout(this.timer);
    return this.running;
  }
}
