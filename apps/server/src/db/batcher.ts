import { setImmediate as nextTurn } from "node:timers/promises";

import { isUnavailable } from "./failures";

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs jobs in batches. A job never waits for company: it is joined only by those that came
 * while earlier batches ran. `run` answers for each job, in order, with a result or an Error.
 */
export class Batcher<Job, Result> {
  private waiting: Waiting<Job, Result>[] = [];
  private running = 0;

  constructor(
    private readonly run: (jobs: Job[]) => Promise<(Result | Error)[]>,
    private readonly most: { inBatch: number; batches: number },
  ) {}

  add(job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ job, resolve, reject });
      if (this.running < this.most.batches) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.running += 1;
    while (this.waiting.length > 0) {
      // The embedded database holds up the event loop: let in the requests that came meanwhile.
      await nextTurn();
      const batch = this.waiting.splice(0, this.most.inBatch);
      if (batch.length > 0) await this.settle(batch);
    }
    this.running -= 1;
  }

  private async settle(batch: Waiting<Job, Result>[]): Promise<void> {
    try {
      const results = await this.run(batch.map(({ job }) => job));
      batch.forEach(({ resolve, reject }, index) => {
        const result = results[index]!;
        if (result instanceof Error) reject(result);
        else resolve(result);
      });
    } catch (error) {
      if (batch.length === 1 || isUnavailable(error)) batch.forEach(({ reject }) => reject(error));
      // One job's fault must not fail the others.
      else for (const waiting of batch) await this.settle([waiting]);
    }
  }
}
