import assert from "node:assert/strict";

import fc from "fast-check";

import { RuleError } from "../../src/errors";
import { FakeServer } from "../fake/server";
import { checkPromises } from "./checks";
import { backUp, officeActions } from "./office-actions";
import { repActions } from "./rep-actions";
import {
  type Fate,
  type Schedule,
  type Step,
  TABLETS,
  type Work,
  networkFaults,
  schedules,
} from "./schedule";
import { type Rep, type SimulatedServer, type World, createWorld, endWorld } from "./world";

export interface SimulationOptions {
  seed: number;
  runs: number;
  /** A new fake for each schedule, unless given. */
  server?: (schedule: Schedule) => SimulatedServer;
  /** Whether to search for the shortest schedule that shows a failure. */
  shrink?: boolean;
  afterEach?: (world: World) => void;
}

/** Rejects with the first schedule that breaks a promise, and the broken promise as its cause. */
export function simulate(options: SimulationOptions): Promise<void> {
  const { seed, runs, server = fakeServer, shrink = true, afterEach } = options;
  const property = fc.asyncProperty(schedules, async (schedule) => {
    const world = await createWorld(server(schedule), TABLETS);
    try {
      backUp(world);
      for (const step of schedule.steps) await runStep(world, step);
      await settle(world);
      for (const rep of world.reps) await checkPromises(world, rep);
      afterEach?.(world);
    } finally {
      await endWorld(world);
    }
  });
  return fc.assert(property, { seed, numRuns: runs, endOnFailure: !shrink, unbiased: true });
}

/** Its clock moves only when it is read, so that a seed always gives the same run. */
export function fakeServer({ pageSize }: Schedule): SimulatedServer {
  let now = Date.UTC(2027, 0, 12, 9);
  const server = new FakeServer(() => (now += 3));
  server.pageSize = pageSize;
  const backUp = (): (() => void) => {
    const backup = server.backup();
    return () => server.restore(backup);
  };
  return { transport: server.transport, office: server.office, time: server.time, backUp };
}

async function runStep(world: World, { action, crashAfter }: Step): Promise<void> {
  if ("office" in action) return runWork(world, action);
  const rep = world.reps[action.tablet]!;
  const { tablet } = rep;
  tablet.disk.crashAfter(crashAfter ?? Infinity);
  await ("sync" in action ? runRound(world, rep, action.sync) : runWork(world, action));
  tablet.disk.crashAfter(Infinity);
  if (tablet.engine.sync.status.unauthorised) await tablet.signIn();
  else if (tablet.disk.crashed) await tablet.restart();
}

async function runWork(world: World, work: Work): Promise<void> {
  const { pick } = work;
  const rep = "rep" in work ? world.reps[work.tablet]! : null;
  try {
    if ("office" in work) await officeActions[work.office].run(world.server.office, world, pick);
    else await repActions[work.rep].run({ rep: rep!, engine: rep!.tablet.engine, world, pick });
  } catch (error) {
    const refused =
      error instanceof RuleError || (error as { code?: string }).code === "code_in_use";
    if (!refused && !rep?.tablet.disk.crashed) throw error;
  }
}

async function runRound(world: World, { tablet }: Rep, fates: Fate[]): Promise<void> {
  let meanwhile = Promise.resolve();
  const answers: Promise<unknown>[] = [];
  for (const fate of fates) {
    const befall = async (
      pass: Parameters<typeof networkFaults.timeout>[0],
    ): ReturnType<typeof pass> => {
      if (typeof fate === "string") return networkFaults[fate](pass);
      const answer = await pass();
      if (fate) await (meanwhile = meanwhile.then(() => runWork(world, fate)));
      return answer;
    };
    tablet.network.inject(
      (pass) => {
        const answer = befall(pass);
        answers.push(answer);
        return answer;
      },
      undefined,
      1,
    );
  }
  await tablet.sync();
  tablet.network.heal();
  // A crash can leave a page on its way.
  await Promise.allSettled(answers);
  await meanwhile;
}

const MOST_TURNS = 8;

/** The tablets sync in turn until none sends anything, since one's upload can free another's. */
async function settle({ reps }: World): Promise<void> {
  for (let turn = 0; turn < MOST_TURNS; turn++) {
    let quiet = true;
    for (const { tablet } of reps) {
      const earlierRequests = tablet.network.requests.length;
      await tablet.sync();
      if (tablet.engine.sync.status.unauthorised) {
        await tablet.signIn();
        await tablet.sync();
      }
      assert.equal(tablet.engine.sync.status.lastError, null);
      const sent = tablet.network.requests
        .slice(earlierRequests)
        .some(({ method }) => method === "POST");
      const outbox = await tablet.engine.outbox.list();
      if (sent || outbox.some(({ refusal, heldBack }) => !refusal && !heldBack)) quiet = false;
    }
    if (quiet) return;
  }
  assert.fail("The tablets never stop sending");
}
