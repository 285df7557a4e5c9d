import { z } from "zod";

import { type SurveyQuestion, type SurveyAnswers, offeredAnswers } from "./records/survey";
import { dayField, idField, moneyField } from "./wire/fields";

/**
 * Reports count received orders by the day of `queuedAt` in the company's time zone, both ends
 * included. An order belongs to the territory that its customer is in now.
 */
export const reportQuerySchema = z.object({
  from: dayField,
  to: dayField,
  territoryId: idField.optional(),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

/** The product and customer reports list this many, the largest first. */
export const REPORT_ROWS = 50;

/** Oldest first; a week without orders is left out. */
export const weekSalesSchema = z.object({
  weekStart: dayField,
  orders: z.int(),
  total: moneyField,
});
export type WeekSales = z.output<typeof weekSalesSchema>;

export const productSalesSchema = z.object({
  productId: idField,
  sku: z.string(),
  name: z.string(),
  cases: z.int(),
  splits: z.int(),
  distributionCases: z.int(),
  distributionSplits: z.int(),
  total: moneyField,
});
export type ProductSales = z.output<typeof productSalesSchema>;

export const customerOrdersSchema = z.object({
  customerId: idField,
  code: z.string(),
  name: z.string(),
  orders: z.int(),
  total: moneyField,
});
export type CustomerOrders = z.output<typeof customerOrdersSchema>;

const questionResultSchema = z.object({
  questionId: z.string(),
  text: z.string(),
  bars: z.array(z.object({ answer: z.string(), count: z.int() })),
});
export type QuestionResult = z.output<typeof questionResultSchema>;

export const surveyResultSchema = z.object({
  surveyId: idField,
  title: z.string(),
  responses: z.int(),
  questions: z.array(questionResultSchema),
});
export type SurveyResult = z.output<typeof surveyResultSchema>;

/** A bar for each answer on offer, and for any that was given before the question was changed. */
export function tallyAnswers(
  questions: readonly SurveyQuestion[],
  responses: readonly SurveyAnswers[],
): QuestionResult[] {
  return questions
    .filter((question) => question.type !== "text")
    .map((question) => {
      const counts = new Map(offeredAnswers(question).map((answer) => [String(answer), 0]));
      for (const answers of responses) {
        const answer = answers[question.id];
        if (answer !== undefined) counts.set(String(answer), (counts.get(String(answer)) ?? 0) + 1);
      }
      const bars = Array.from(counts, ([answer, count]) => ({ answer, count }));
      return { questionId: question.id, text: question.text, bars };
    });
}
