import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  codeKey,
  customerDetailsSchema,
  inSequence,
  isSurveyActive,
  journeySchema,
  patchOf,
  productInputSchema,
  searchWords,
  surveyAnswerProblem,
  tallyAnswers,
} from "..";
import { seeded } from "./arbitraries";

describe("text", () => {
  it("compares codes without case or outer spaces, but with leading zeros", () => {
    expect(codeKey(" C001 ")).toBe(codeKey("c001"));
    expect(codeKey("010261")).not.toBe(codeKey("10261"));
  });

  it("searches without case or accents", () => {
    expect(searchWords("  Café  MÉXICO ")).toEqual(["cafe", "mexico"]);
  });

  it("needs only a name and a code of a customer", () => {
    expect(customerDetailsSchema.parse({ code: " C1 ", name: "Shop 🍊" })).toMatchObject({
      code: "C1",
      name: "Shop 🍊",
      town: "",
      phone: null,
    });
  });

  it.each([
    ["  ", "Name is required"],
    ["a\0b", "Name holds a character that cannot be stored"],
    ["a\ud83c", "Name holds a character that cannot be stored"],
  ])("refuses the name %j", (name, message) => {
    expect(customerDetailsSchema.safeParse({ code: "C1", name }).error.issues[0].message).toBe(
      message,
    );
  });
});

describe("a patch", () => {
  it("leaves out the fields that were not given, defaults and all", () => {
    expect(patchOf(productInputSchema).parse({ casePrice: "26.00" })).toEqual({ casePrice: 2600 });
  });
});

describe("a journey", () => {
  const day = { date: "2027-01-12", updatedAt: "2027-01-12T08:00:00.000Z" };
  const stopAt = (sequence) => ({ id: randomUUID(), customerId: randomUUID(), sequence });

  it("is numbered 1..n in the order given, whatever it was before", () => {
    fc.assert(
      fc.property(fc.array(fc.integer()), (sequences) => {
        const stops = sequences.map(stopAt);
        const journey = journeySchema.parse({ ...day, stops: inSequence(stops) });
        expect(journey.stops.map(({ id }) => id)).toEqual(stops.map(({ id }) => id));
      }),
      seeded,
    );
  });

  it("is refused with a gap", () => {
    expect(journeySchema.safeParse({ ...day, stops: [1, 3].map(stopAt) }).success).toBe(false);
  });
});

describe("a survey", () => {
  const choice = { id: "q1", text: "Display up?", type: "choice", options: ["Yes", "No"] };

  it("is active on its first and last day", () => {
    const survey = { activeFrom: "2027-01-10", activeTo: "2027-01-11" };
    const days = ["09", "10", "11", "12"].map((day) => isSurveyActive(survey, `2027-01-${day}`));
    expect(days).toEqual([false, true, true, false]);
  });

  it("takes only the answers that it offers, and lets text stay blank", () => {
    expect(surveyAnswerProblem(choice, "Yes")).toBeNull();
    expect(surveyAnswerProblem(choice, "Maybe")).toBe("Choose an answer");
    expect(surveyAnswerProblem({ type: "scale" }, 5)).toBeNull();
    expect(surveyAnswerProblem({ type: "scale" }, 6)).toBe("Choose an answer");
    expect(surveyAnswerProblem({ type: "text" }, undefined)).toBeNull();
  });

  it("still counts an answer that is no longer offered", () => {
    const [result] = tallyAnswers([choice], [{ q1: "Yes" }, { q1: "Partly" }, { q1: "Yes" }, {}]);
    expect(result.bars).toEqual([
      { answer: "Yes", count: 2 },
      { answer: "No", count: 0 },
      { answer: "Partly", count: 1 },
    ]);
  });
});
