import { afterEach, describe, expect, it, vi } from "vitest";

import { signedInTablet } from "../../../testing";

const questions = [
  { id: "shown", text: "Is it on show?", type: "choice", options: ["Yes", "No"] },
  { id: "rating", text: "How did it go?", type: "scale" },
  { id: "remarks", text: "Anything else?", type: "text" },
];

async function openSurvey(fields, options) {
  const world = await signedInTablet(options);
  const survey = world.server.office.addSurvey({ questions, ...fields });
  await world.tablet.sync();
  return { ...world, id: world.customers[0].id, survey };
}

afterEach(() => vi.unstubAllEnvs());

describe("surveys", () => {
  it("takes one response from each customer", async () => {
    const { engine, tablet, server, customers, id, survey } = await openSurvey();
    await engine.surveys.submit(id, survey, ["Yes", 4, " "]);
    await expect(engine.surveys.submit(id, survey, ["No", 1, ""])).rejects.toThrow(
      "Already answered",
    );
    expect(await engine.surveys.activeFor(customers[1].id)).toEqual([{ survey, response: null }]);

    await tablet.sync();
    expect(server.list("surveyResponses").map(({ answers }) => answers)).toEqual([
      { shown: "Yes", rating: 4 },
    ]);
  });

  it.each([[["", 4, ""]], [["Maybe", 4, ""]], [["Yes", 6, ""]], [["Yes"]]])(
    "refuses the answers %j",
    async (answers) => {
      const { engine, id, survey } = await openSurvey();
      await expect(engine.surveys.submit(id, survey, answers)).rejects.toThrow("Choose an answer");
      expect(await engine.outbox.list()).toEqual([]);
    },
  );

  it("lets the first response stand when two tablets ask the same customer", async () => {
    const { engine, tablet, server, id, survey } = await openSurvey();
    const colleague = await signedInTablet({ server });
    await engine.surveys.submit(id, survey, ["No", 1, ""]);
    await colleague.engine.surveys.submit(id, survey, ["Yes", 5, ""]);
    await colleague.tablet.sync();
    await tablet.sync();
    expect(await engine.surveys.activeFor(id)).toMatchObject([
      { response: { answers: { rating: 5 } } },
    ]);
    expect(await engine.outbox.list()).toEqual([]);
  });

  it("is open on the rep's own days, and a response sent after it closed still arrives", async () => {
    vi.stubEnv("TZ", "Pacific/Auckland");
    let now = Date.parse("2027-01-11T23:30:00+13:00");
    const { engine, tablet, server, customers, id, survey } = await openSurvey(
      { activeFrom: "2027-01-12", activeTo: "2027-01-12" },
      { deviceTime: () => now },
    );
    expect(await engine.surveys.activeFor(id)).toEqual([]);

    now = Date.parse("2027-01-12T08:30:00+13:00");
    expect(await engine.surveys.activeFor(id)).toHaveLength(1);
    await engine.surveys.submit(id, survey, ["Yes", 4, ""]);

    now = Date.parse("2027-01-13T08:30:00+13:00");
    expect(await engine.surveys.activeFor(id)).toEqual([]);
    await expect(engine.surveys.submit(customers[1].id, survey, ["Yes", 4, ""])).rejects.toThrow(
      "not open today",
    );
    await tablet.sync();
    expect(server.list("surveyResponses")).toHaveLength(1);
  });
});
