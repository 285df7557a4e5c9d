import { describe, expect, it } from "vitest";

import { signedInTablet } from "../../../testing";

async function twoQuestions() {
  const world = await signedInTablet({ customers: 1 });
  const second = world.server.office.addQuestion({ order: 10 });
  const first = world.server.office.addQuestion({ order: 9 });
  await world.tablet.sync();
  return { ...world, id: world.customers[0].id, first, second };
}

describe("a customer's profile", () => {
  it("lists the questions in order and sends only the answers that changed", async () => {
    const { engine, tablet, server, id, first, second } = await twoQuestions();
    await engine.profiles.save(id, { [first.id]: "Small", [second.id]: "Small" });
    await tablet.sync();
    await engine.profiles.save(id, { [first.id]: "Small", [second.id]: "Large" });
    expect(await engine.outbox.counts()).toEqual({ waiting: 1, failed: 0 });
    expect(await engine.profiles.of(id)).toEqual([
      { question: first, answer: "Small" },
      { question: second, answer: "Large" },
    ]);

    await tablet.sync();
    expect(
      server
        .list("profileAnswers")
        .map(({ answer }) => answer)
        .sort(),
    ).toEqual(["Large", "Small"]);
  });

  it("keeps an answer that its question no longer offers", async () => {
    const { engine, tablet, server, id, first, second } = await twoQuestions();
    await engine.profiles.save(id, { [first.id]: "Small" });
    server.office.updateQuestion(first.id, { answers: ["Kiosk", "Shop"] });
    server.office.deleteQuestion(second.id);
    await tablet.sync();
    expect(await engine.profiles.of(id)).toMatchObject([{ answer: "Small" }]);
  });

  it("saves all of its answers or none", async () => {
    const { engine, id, first, second } = await twoQuestions();
    await expect(
      engine.profiles.save(id, { [first.id]: "Small", [second.id]: "" }),
    ).rejects.toThrow("Answer is required");
    expect(await engine.profiles.of(id)).toMatchObject([{ answer: null }, { answer: null }]);
  });
});
