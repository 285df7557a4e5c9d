import type { Order } from "@sales-crm/domain";
import { expect } from "vitest";

import { type Company, sampleOrder } from "./company";
import { onTheWire } from "./office";

/** Writers that send new orders without a pause, and note what became of each. */
export class OrderStream {
  readonly acknowledged: Order[] = [];
  /** Those that got no receipt: the server may or may not have them. */
  readonly inDoubt: Order[] = [];
  readonly statuses = new Set<number>();
  private writers: Promise<void>[] = [];
  private isOn = false;

  constructor(private readonly company: Company) {}

  start(writers: number): void {
    this.isOn = true;
    this.writers = Array.from({ length: writers }, () => this.write());
  }

  async untilMore(count: number): Promise<void> {
    const goal = this.acknowledged.length + count;
    await expect
      .poll(() => this.acknowledged.length, { timeout: 60_000, interval: 5 })
      .toBeGreaterThanOrEqual(goal);
  }

  async stop(): Promise<void> {
    this.isOn = false;
    await Promise.all(this.writers);
  }

  /** Every acknowledged order is stored, every stored one is whole, and a retry doubles none. */
  async expectNothingLost(): Promise<void> {
    const { rep, office } = this.company;
    const all = [...this.acknowledged, ...this.inDoubt];
    const sent = new Map(all.map((order) => [order.id, order]));
    const stored = new Map((await rep.pull()).changes.orders.map((order) => [order.id, order]));

    expect(this.acknowledged.filter(({ id }) => !stored.has(id))).toEqual([]);
    for (const { id, lines } of stored.values()) expect(lines).toEqual(sent.get(id)!.lines);
    await Promise.all(this.inDoubt.map((order) => rep.send(order)));
    expect((await office.orders()).total).toBe(all.length);
  }

  /** A writer gives up at its first failure, as a tablet ends its round. */
  private async write(): Promise<void> {
    while (this.isOn) {
      const order = sampleOrder(this.company, this.acknowledged.length);
      const answer = await this.company.rep
        .request("POST", "/orders", onTheWire(order))
        .catch(() => undefined);
      if (answer) this.statuses.add(answer.status);
      if (answer?.status !== 201) return void this.inDoubt.push(order);
      this.acknowledged.push(order);
    }
  }
}
