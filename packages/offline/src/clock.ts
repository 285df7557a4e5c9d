import { type Day, type Instant, localDay } from "@sales-crm/domain";

/** The device's clock, corrected by the server's, so that a wrong one cannot win every conflict. */
export class Clock {
  constructor(
    private readonly deviceTime: () => number,
    /** Milliseconds from the device's time to the server's. */
    public offset: number,
  ) {}

  setByServer(serverTime: Instant): void {
    this.offset = Date.parse(serverTime) - this.deviceTime();
  }

  now(): Instant {
    return new Date(this.deviceTime() + this.offset).toISOString();
  }

  today(): Day {
    return localDay(new Date(this.now()));
  }

  /** The stamp for an edit: now, but always later than the version that it changes. */
  stampAfter(previous: Instant | undefined): Instant {
    const now = this.now();
    return previous && previous >= now ? new Date(Date.parse(previous) + 1).toISOString() : now;
  }
}
