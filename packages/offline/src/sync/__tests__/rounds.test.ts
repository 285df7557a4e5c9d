import { afterEach, expect, it, vi } from "vitest";

import { inTheField } from "../../__tests__/field";
import { nextRoundDelay } from "../schedule";

afterEach(() => vi.useRealTimers());

/** Records when each round begins, on a clock that only the test moves. */
async function started() {
  const field = await inTheField();
  vi.useFakeTimers();
  const starts = [];
  let running = false;
  field.engine.sync.statusChanges.subscribe((status) => {
    if (status.running && !running) starts.push(Date.now());
    running = status.running;
  });
  const gaps = () => starts.slice(1).map((start, index) => start - starts[index]);
  return { ...field, starts, gaps };
}

it("starts a round on Send, without waiting for the timer", async () => {
  const { engine, sendOrder, statusOf } = await started();
  engine.sync.start();
  await vi.advanceTimersByTimeAsync(1);
  const id = await sendOrder();
  await vi.advanceTimersByTimeAsync(1);
  expect(await statusOf(id)).toBe("sent");
});

it("backs off while offline, and sends with no hint once the signal is back", async () => {
  const { engine, network, sendOrder, statusOf, gaps } = await started();
  network.offline = true;
  const id = await sendOrder();
  engine.sync.start();
  await vi.advanceTimersByTimeAsync(300_000);
  [2, 4, 8, 16, 32, 60, 60].forEach((seconds, index) => {
    expect(Math.abs(gaps()[index] / 1000 - seconds)).toBeLessThan(seconds * 0.26);
  });

  network.heal();
  await vi.advanceTimersByTimeAsync(76_000);
  expect(await statusOf(id)).toBe("sent");
  await vi.advanceTimersByTimeAsync(80_000);
  expect(Math.abs(gaps().at(-1) - 30_000)).toBeLessThanOrEqual(7_501);
});

it("spreads the tablets' retries, and never waits much over a minute", () => {
  expect([0, 1].map((random) => nextRoundDelay(1, random))).toEqual([1_500, 2_500]);
  expect(nextRoundDelay(5000, 1)).toBe(75_000);
});

it("runs one round at a time, and one more for all that asked meanwhile", async () => {
  const { tablet, network, posts } = await inTheField();
  const pull = network.hold("/sync");
  const rounds = [tablet.sync()];
  await pull.reached;
  rounds.push(tablet.sync(), tablet.sync(), tablet.sync());
  expect(posts("/sync")).toHaveLength(2);
  pull.release();
  await Promise.all(rounds);
  expect(posts("/sync")).toHaveLength(3);
});

it("pauses after a 401", async () => {
  const { engine, office, rep, starts } = await started();
  office.revokeTokens(rep.id);
  engine.sync.start();
  await vi.advanceTimersByTimeAsync(600_000);
  expect([starts.length, vi.getTimerCount()]).toEqual([1, 0]);
});

it("closes at once in the middle of an upload, and keeps the order", async () => {
  const { tablet, engine, network, sendOrder, statusOf } = await started();
  const id = await sendOrder();
  const upload = network.hold("/orders");
  engine.sync.start();
  await upload.reached;
  await engine.close();
  expect(vi.getTimerCount()).toBe(0);
  await tablet.restart();
  expect(await statusOf(id)).toBe("queued");
});
