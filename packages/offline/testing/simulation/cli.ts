import { parseArgs } from "node:util";

import { formatCount } from "@sales-crm/domain";

import { simulate } from "./simulate";

const { values } = parseArgs({
  options: { runs: { type: "string", default: "10000" }, seed: { type: "string", default: "1" } },
});
const [runs, seed] = [Number(values.runs), Number(values.seed)];
if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(seed)) {
  console.error("Usage: npm run simulate -- [--runs <count>] [--seed <whole number>]");
  process.exit(2);
}

const seen = { schedules: 0, orders: 0, restored: 0 };
await simulate({
  runs,
  seed,
  afterEach({ reps, restored }) {
    seen.schedules += 1;
    seen.orders += reps.reduce((sum, rep) => sum + rep.queued.size, 0);
    seen.restored += Number(restored);
    if (seen.schedules % 500 === 0) console.log(`${formatCount(seen.schedules)} schedules`);
  },
});
console.log(
  `Every promise held in ${formatCount(runs)} schedules of seed ${seed}, with`,
  `${formatCount(seen.orders)} queued orders; ${formatCount(seen.restored)} had a restore.`,
);
