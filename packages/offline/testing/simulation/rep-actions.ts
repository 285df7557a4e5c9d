import { type Customer, customerDetailsSchema, shiftDay } from "@sales-crm/domain";

import type { Engine } from "../../src/engine";
import { type Draft, findLine, isBlank, newLine, withQuantity } from "../../src/orders/draft";
import type { OutboxEntry } from "../../src/outbox/outbox";
import { surveyResponseKey } from "../../src/records/tables";
import { type Action, type Rep, type World, aCode, chosen } from "./world";

interface Turn {
  rep: Rep;
  engine: Engine;
  world: World;
  pick: number;
}

const HOUR = 3_600_000;

const atCustomer = (
  weight: number,
  run: (turn: Turn, customer: Customer) => unknown,
): Action<[Turn]> => ({
  weight,
  async run(turn) {
    const customer = chosen(await turn.engine.customers.search("", 100), turn.pick);
    if (customer) await run(turn, customer);
  },
});

async function save({ rep, engine }: Turn, draft: Draft): Promise<void> {
  await engine.drafts.save(draft);
  if (isBlank(draft)) rep.drafts.delete(draft.id);
  else rep.drafts.set(draft.id, draft);
}

async function addLine(turn: Turn, customer: Customer): Promise<Draft> {
  const { engine, pick } = turn;
  const draft = await engine.drafts.openFor(customer.id);
  const product = chosen((await engine.products.load()).products, pick >> 2);
  if (!product) return draft;
  const lineType = pick % 5 === 0 ? "distribution" : "sale";
  const line = findLine(draft, product.id, lineType) ?? newLine(engine.newId(), product, lineType);
  const edited = withQuantity(draft, line, { cases: 1 + (pick % 7), splits: pick % 12 });
  await save(turn, edited);
  return edited;
}

async function send({ rep, engine }: Turn, draft: Draft | undefined): Promise<void> {
  if (!draft) return;
  await engine.drafts.send(draft);
  rep.drafts.delete(draft.id);
  rep.queued.set(draft.id, draft);
}

function createCustomer({ engine, world, pick }: Turn): Promise<Customer> {
  const details = customerDetailsSchema.parse({ code: aCode(world, pick), name: `New ${pick}` });
  return engine.customers.create(details);
}

async function mendOrder(turn: Turn, { recordId }: OutboxEntry): Promise<void> {
  const draft = await turn.engine.drafts.reopen(recordId);
  turn.rep.queued.delete(recordId);
  turn.rep.drafts.set(recordId, draft);
  const lines = draft.lines.filter(({ id }) => !draft.refusal?.details?.lineIds?.includes(id));
  await save(turn, { ...draft, lines });
  await send(turn, { ...draft, lines });
}

async function mendCustomer(
  { rep, engine, world, pick }: Turn,
  { recordId }: OutboxEntry,
): Promise<void> {
  const existing = await engine.customers.findExisting(recordId);
  if (!existing || pick % 3 === 0) {
    const customer = (await engine.customers.find(recordId))!;
    return engine.customers.update(recordId, { ...customer, code: aCode(world, pick >> 2) });
  }
  await engine.customers.moveWork(recordId, existing.id);
  for (const work of [rep.drafts, rep.queued, rep.calls] as Map<string, { customerId: string }>[]) {
    for (const [id, record] of work) {
      if (record.customerId === recordId) work.set(id, { ...record, customerId: existing.id });
    }
  }
  const keyOf = (customerId: string): string =>
    surveyResponseKey({ surveyId: world.survey.id, customerId });
  if (rep.answeredSurveys.delete(keyOf(recordId))) rep.answeredSurveys.add(keyOf(existing.id));
}

const withFailed = (
  weight: number,
  run: (turn: Turn, item: OutboxEntry) => unknown,
): Action<[Turn]> => ({
  weight,
  async run(turn) {
    const failed = (await turn.engine.outbox.list()).filter(({ refusal }) => refusal);
    const item = chosen(failed, turn.pick);
    if (item) await run(turn, item);
  },
});

export const repActions = {
  takeOrder: atCustomer(8, async (turn, customer) => send(turn, await addLine(turn, customer))),
  addLine: atCustomer(3, addLine),
  sendDraft: {
    weight: 2,
    run: (turn) => send(turn, chosen([...turn.rep.drafts.values()], turn.pick)),
  },
  sendAgain: { weight: 1, run: (turn) => send(turn, [...turn.rep.queued.values()].at(-1)) },
  createCustomer: { weight: 1, run: createCustomer },
  orderForNewCustomer: {
    weight: 3,
    run: async (turn) => send(turn, await addLine(turn, await createCustomer(turn))),
  },
  editCustomer: atCustomer(2, ({ engine, world, pick }, customer) => {
    const change = pick % 3 === 0 ? { code: aCode(world, pick >> 2) } : { name: `Edited ${pick}` };
    return engine.customers.update(customer.id, { ...customer, ...change });
  }),
  removeCustomer: atCustomer(1, ({ engine }, { id }) => engine.customers.remove(id)),
  recordCall: atCustomer(2, async ({ rep, engine }, { id }) => {
    const call = await engine.calls.record(id, { outcome: "visited", notes: "" });
    rep.calls.set(call.id, call);
  }),
  planNextCall: atCustomer(2, ({ rep, engine, pick }, { id }) => {
    const call = [...rep.calls.values()].find(({ customerId }) => customerId === id);
    return engine.calls.planNext(id, shiftDay(engine.clock.today(), pick % 2), call?.id);
  }),
  answerProfile: atCustomer(1, ({ engine, world: { question }, pick }, { id }) =>
    engine.profiles.save(id, { [question.id]: chosen(question.answers, pick >> 2)! }),
  ),
  answerSurvey: atCustomer(1, async ({ rep, engine, world: { survey }, pick }, { id }) => {
    await engine.surveys.submit(id, survey, [1 + (pick % 5)]);
    rep.answeredSurveys.add(surveyResponseKey({ surveyId: survey.id, customerId: id }));
  }),
  mend: withFailed(6, (turn, item) => {
    if (item.kind === "order") return mendOrder(turn, item);
    if (item.kind === "customer") return mendCustomer(turn, item);
  }),
  retry: withFailed(1, ({ engine }, { id }) => engine.outbox.retry(id)),
  discard: withFailed(1, async ({ rep, engine }, { id, recordId }) => {
    await engine.outbox.discard(id);
    for (const work of [rep.queued, rep.calls, rep.answeredSurveys]) work.delete(recordId);
  }),
  setClock: {
    weight: 2,
    run: ({ rep, pick }) => (rep.tablet.clockError = ((pick % 5) - 2) * 13 * HOUR),
  },
} satisfies Record<string, Action<[Turn]>>;
