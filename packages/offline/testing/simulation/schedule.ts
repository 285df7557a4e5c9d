import fc from "fast-check";

import { faults } from "../network";
import { officeActions } from "./office-actions";
import { repActions } from "./rep-actions";

export const TABLETS = 3;

export const networkFaults = {
  lostRequest: faults.loseRequest,
  lostReply: faults.loseReply,
  timeout: faults.hang,
  timeoutAfterCommit: faults.hangAfterCommit,
  serverError: faults.apiError(500),
  tooManyRequests: faults.apiError(429, "too_many_tries"),
  loginPage: faults.htmlPage(200),
  forbiddenPage: faults.htmlPage(403),
  badGateway: faults.htmlPage(502),
};

/** `pick` chooses among whatever there is when the step runs, so that any step fits anywhere. */
export type Work =
  | { rep: keyof typeof repActions; tablet: number; pick: number }
  | { office: keyof typeof officeActions; pick: number };

/** What befalls one request: nothing, a fault, or work done while its answer is on the way. */
export type Fate = null | keyof typeof networkFaults | Work;

export interface Step {
  action: Work | { sync: Fate[]; tablet: number };
  /** The step's tablet is killed after so many SQL statements, if it runs that many. */
  crashAfter: number | null;
}

export interface Schedule {
  pageSize: number;
  steps: Step[];
}

const weighted = <Name extends string>(
  actions: Record<Name, { weight: number }>,
): fc.Arbitrary<Name> =>
  fc.constantFrom(
    ...(Object.keys(actions) as Name[]).flatMap((name) =>
      Array<Name>(actions[name].weight).fill(name),
    ),
  );

const tablet = fc.nat(TABLETS - 1);
const pick = fc.nat(999);
const plain = { noNullPrototype: true };

const work: fc.Arbitrary<Work> = fc.oneof(
  { weight: 2, arbitrary: fc.record({ rep: weighted(repActions), tablet, pick }, plain) },
  { weight: 1, arbitrary: fc.record({ office: weighted(officeActions), pick }, plain) },
);

const fate: fc.Arbitrary<Fate> = fc.oneof(
  fc.constant(null),
  fc.constantFrom(...(Object.keys(networkFaults) as (keyof typeof networkFaults)[])),
  work,
);

const sync = fc.record({ sync: fc.array(fate, { maxLength: 8 }), tablet }, plain);

const sometimesBy = (most: number): fc.Arbitrary<number | null> =>
  fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(most) });

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 3, arbitrary: fc.record({ action: work, crashAfter: sometimesBy(12) }, plain) },
  { weight: 1, arbitrary: fc.record({ action: sync, crashAfter: sometimesBy(80) }, plain) },
);

export const schedules: fc.Arbitrary<Schedule> = fc.record(
  {
    pageSize: fc.constantFrom(2000, 9, 4),
    steps: fc.array(step, { maxLength: 80, size: "max" }),
  },
  plain,
);
