import { randomUUID } from "node:crypto";

import { profileAnswerKey } from "@sales-crm/domain";
import { expect, it } from "vitest";

import { aQuestion, describeServer, fromNow, pullAfter, refusal } from "../../../testing/harness";

describeServer("profile questions and answers", (t) => {
  const newAnswer = async () => ({
    customerId: (await t.office.addCustomer(t.territory.id)).id,
    questionId: (await t.office.post("/office/profile-questions", aQuestion())).id,
    answer: "Small",
    updatedAt: fromNow(-5000),
  });
  const post = (answer) => t.rep.request("POST", "/profile-answers", answer);

  it("keeps the latest answer, and sends it to the tablet that lost", async () => {
    const older = await newAnswer();
    const newer = { ...older, answer: "Large", updatedAt: fromNow(-1000) };
    await post(newer);

    const { changes } = await pullAfter(t.rep, async () =>
      expect((await post(older)).body).toEqual({ id: profileAnswerKey(older) }),
    );
    expect(changes.profileAnswers).toEqual([newer]);
  });

  it("keeps and still takes an answer that was on offer before the question changed", async () => {
    const given = await newAnswer();
    await post(given);
    await t.office.patch(`/office/profile-questions/${given.questionId}`, {
      answers: ["Tiny", "Huge"],
    });
    expect((await t.rep.pull()).changes.profileAnswers).toContainEqual(given);

    await t.office.delete(`/office/profile-questions/${given.questionId}`);
    expect((await post({ ...given, answer: "Medium" })).status).toBe(200);
  });

  it("refuses an answer that was never on offer, and an unknown question", async () => {
    const answer = await newAnswer();
    expect(await post({ ...answer, answer: "Purple" })).toMatchObject(
      refusal(422, "invalid_request"),
    );
    expect(await post({ ...answer, questionId: randomUUID() })).toMatchObject(
      refusal(422, "invalid_request"),
    );
  });

  it("lists the questions that match a search in their order", async () => {
    await t.office.post(
      "/office/profile-questions",
      aQuestion({ text: "Chiller doors", order: 2 }),
    );
    await t.office.post("/office/profile-questions", aQuestion({ text: "Own chiller", order: 1 }));
    const { items } = await t.office.get("/office/profile-questions?search=CHILL");
    expect(items.map(({ text }) => text)).toEqual(["Own chiller", "Chiller doors"]);
  });
});
