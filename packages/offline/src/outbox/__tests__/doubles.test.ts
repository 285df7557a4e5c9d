import { describe, expect, it } from "vitest";

import { aLine, faults } from "../../../testing";
import { details, inTheField } from "../../__tests__/field";

describe("the server commits and the reply is lost", () => {
  it("gives one order, sent, on the retry", async () => {
    const { tablet, network, sendOrder, statusOf, receivedIds } = await inTheField();
    const id = await sendOrder();
    network.inject(faults.loseReply);
    await tablet.sync();
    expect([await statusOf(id), receivedIds()]).toEqual(["queued", [id]]);

    network.heal();
    await tablet.sync();
    expect([await statusOf(id), receivedIds()]).toEqual(["sent", [id]]);
  });

  it("gives one of every other kind", async () => {
    const { tablet, engine, server, office, network, shop, outbox } = await inTheField();
    const question = office.addQuestion();
    const survey = office.addSurvey();
    await tablet.sync();
    await engine.customers.create(details("C001"));
    await engine.calls.record(shop.id, { outcome: "visited", notes: "" });
    await engine.profiles.save(shop.id, { [question.id]: "Large" });
    await engine.surveys.submit(shop.id, survey, [4]);
    await engine.journeys.add(engine.clock.today(), shop.id);

    network.inject(faults.loseReply, ({ path }) => path !== "/health");
    await tablet.sync();
    expect(await outbox()).toHaveLength(5);
    network.heal();
    await tablet.sync();

    expect(await outbox()).toEqual([]);
    expect(server.list("customers").filter(({ code }) => code === "C001")).toHaveLength(1);
    for (const name of ["calls", "profileAnswers", "surveyResponses", "journeys"]) {
      expect(server.list(name), name).toHaveLength(1);
    }
  });

  it("takes a pulled order that is still queued as its receipt", async () => {
    const { tablet, network, sendOrder, statusOf, outbox } = await inTheField();
    const id = await sendOrder();
    network.inject(faults.loseReply, "/orders");
    await tablet.sync();
    expect([await statusOf(id), await outbox()]).toEqual(["sent", []]);
  });

  it("gets its receipt although the product has been withdrawn since", async () => {
    const { tablet, office, network, product, sendOrder, statusOf } = await inTheField();
    const id = await sendOrder();
    network.inject(faults.loseReply);
    await tablet.sync();
    office.updateProduct(product.id, { active: false });
    office.acceptOrder(id);
    network.heal();
    await tablet.sync();
    expect(await statusOf(id)).toBe("accepted");
  });
});

it("Send is tapped twice while reconnecting and Sync now fire together", async () => {
  const { tablet, engine, shop, product, receivedIds, posts, network, outbox } = await inTheField();
  const draft = await tablet.draft(shop.id, [product]);
  const upload = network.hold("/orders");
  engine.sync.start();

  const taps = [engine.drafts.send(draft), engine.drafts.send(draft)];
  engine.sync.request();
  const round = engine.sync.now();
  await Promise.all([...taps, upload.reached]);
  expect(await outbox()).toHaveLength(1);

  upload.release();
  await round;
  await engine.drafts.send(draft);
  await engine.sync.now();
  expect(receivedIds()).toEqual([draft.id]);
  expect(posts("/orders")).toHaveLength(1);
});

it("the server hangs: one more attempt, its error stored, and the next round succeeds", async () => {
  const { tablet, network, sendOrder, statusOf, outbox, posts } = await inTheField();
  const id = await sendOrder();
  network.inject(faults.hang);
  await tablet.sync();
  expect(await statusOf(id)).toBe("queued");
  expect(await outbox()).toMatchObject([
    { attempts: 1, lastError: "Head office did not answer in time." },
  ]);
  expect(posts("/orders")).toHaveLength(1);

  network.heal();
  await tablet.sync();
  expect(await statusOf(id)).toBe("sent");
});

it("shows head office's order, and offers no Edit, when its id holds other content", async () => {
  const { tablet, engine, server, shop, product, outbox, statusOf, rep } = await inTheField();
  const other = await inTheField({ server, rep });
  const draft = await tablet.draft(shop.id, [product]);
  await other.engine.drafts.send({ ...draft, lines: [aLine(product, { cases: 9 })] });
  await other.tablet.sync();

  await engine.drafts.send(draft);
  await tablet.sync();
  await engine.outbox.retry();
  await tablet.sync();

  const [item] = await outbox();
  expect(item).toMatchObject({ attempts: 1, refusal: { code: "id_conflict" } });
  await expect(engine.drafts.reopen(draft.id)).rejects.toThrow("Only an order that head office");
  await engine.outbox.discard(item.id);
  expect(await statusOf(draft.id)).toBe("sent");
  expect((await engine.orders.find(draft.id)).lines).toMatchObject([{ cases: 9 }]);
});
