import { randomUUID } from "node:crypto";

import Papa from "papaparse";
import { expect, it } from "vitest";

import { inParallel } from "../../../../../e2e/support/api";
import {
  aCall,
  aLine,
  aQuestion,
  aSurvey,
  anOrder,
  describeServer,
  fromNow,
  newSale,
} from "../../../testing/harness";

describeServer("exports", (t) => {
  const rows = async (path) =>
    Papa.parse(await t.office.get(`/office/${path}`), { header: true, skipEmptyLines: true }).data;

  it("gives a line as it was quoted, and users' text as text", async () => {
    const product = await t.office.addProduct({ name: '=HYPERLINK("x")', unitPrice: 110 });
    const customer = await t.office.addCustomer(t.territory.id, { name: 'Café "Nord", Ltd' });
    await t.rep.send(
      anOrder({
        customerId: customer.id,
        note: "@door\n+1",
        lines: [aLine(product, { splits: 3 })],
      }),
    );
    await t.office.patch(`/office/products/${product.id}`, { name: "Renamed", unitPrice: "9.99" });

    expect(await rows(`orders.csv?customerId=${customer.id}`)).toMatchObject([
      {
        Customer: customer.name,
        Product: `'${product.name}`,
        Note: "'@door\n+1",
        "Unit price": "1.10",
        "Line total": "3.30",
      },
    ]);
  });

  it("starts with the byte-order mark by which a spreadsheet knows UTF-8", async () => {
    const response = await fetch(`${t.url}/office/orders.csv`, {
      headers: { authorization: `Bearer ${t.office.token}` },
    });
    expect(response.headers.get("content-disposition")).toContain("attachment");
    expect([...new Uint8Array(await response.arrayBuffer()).slice(0, 3)]).toEqual([
      0xef, 0xbb, 0xbf,
    ]);
  });

  it("lists each order once, however many were taken at the same moment, under the list's filters", async () => {
    const { order, product } = await newSale(t);
    const ids = Array.from({ length: 1200 }, () => randomUUID());
    await inParallel(ids.length, 16, (index) =>
      t.rep.send({ ...order, id: ids[index], lines: [aLine(product)] }),
    );
    await t.office.accept(ids[0]);

    const exported = await rows(`orders.csv?customerId=${order.customerId}&status=sent`);
    expect(exported.map((row) => row["Order ID"]).sort()).toEqual(ids.slice(1).sort());
  }, 120_000);

  it("gives calls, profile answers and survey responses in words", async () => {
    const { id: customerId, name } = await t.office.addCustomer(t.territory.id);
    const question = await t.office.post("/office/profile-questions", aQuestion());
    const survey = await t.office.post("/office/surveys", aSurvey());
    await t.rep.post("/calls", aCall({ customerId, outcome: "no_answer", notes: "-shut" }));
    await t.rep.post("/profile-answers", {
      customerId,
      questionId: question.id,
      answer: "Large",
      updatedAt: fromNow(0),
    });
    await t.rep.post("/surveys", {
      id: randomUUID(),
      surveyId: survey.id,
      customerId,
      answers: { rating: 4 },
      submittedAt: fromNow(0),
    });

    expect(await rows("calls.csv")).toMatchObject([
      { Customer: name, Outcome: "No answer", Notes: "'-shut" },
    ]);
    expect(await rows("calls.csv?to=2020-01-01")).toEqual([]);
    expect(await rows("profile-answers.csv")).toMatchObject([
      { Question: question.text, Answer: "Large" },
    ]);
    expect(await rows("survey-responses.csv")).toMatchObject([
      { Survey: survey.title, Question: survey.questions[0].text, Answer: "4" },
    ]);
  });
});
