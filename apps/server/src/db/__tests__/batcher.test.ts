import { expect, it, vi } from "vitest";

import { DatabaseUnreachable } from "../failures";
import { Batcher } from "../batcher";

const addAll = (batcher, jobs) => Promise.allSettled(jobs.map((job) => batcher.add(job)));

it("runs the jobs that wait together, up to the largest batch", async () => {
  const run = vi.fn(async (jobs) => jobs.map((job) => job * 2));
  const results = await addAll(new Batcher(run, { inBatch: 2, batches: 2 }), [1, 2, 3]);

  expect(results.map(({ value }) => value)).toEqual([2, 4, 6]);
  expect(run.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

it("fails only the job that breaks its batch", async () => {
  const run = async (jobs) => (jobs.includes(2) ? Promise.reject(new Error("Broken")) : jobs);
  const results = await addAll(new Batcher(run, { inBatch: 10, batches: 2 }), [1, 2, 3]);

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

it("does not try each job again when the database is lost", async () => {
  const run = vi.fn().mockRejectedValue(new DatabaseUnreachable(new Error("Refused")));
  const results = await addAll(new Batcher(run, { inBatch: 10, batches: 2 }), [1, 2]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(run).toHaveBeenCalledOnce();
});
