import { z } from "zod";

import { idField, instantField, requiredText } from "../wire/fields";

/** The predefined answers of a profile or survey question. */
export const answerChoicesField = z
  .array(requiredText("An answer", 200))
  .min(2, "Give at least two answers")
  .max(100, "Give at most 100 answers")
  .refine((answers) => new Set(answers).size === answers.length, "An answer is listed twice");

export const profileQuestionInputSchema = z.object({
  text: requiredText("Question", 500),
  answers: answerChoicesField,
  order: z.int32("Order must be a whole number").default(0),
});
export const profileQuestionSchema = profileQuestionInputSchema.extend({ id: idField });
export type ProfileQuestion = z.output<typeof profileQuestionSchema>;

/** The answer is kept as its text, so that it outlives a change to the question's answers. */
export const profileAnswerSchema = z.object({
  customerId: idField,
  questionId: idField,
  answer: requiredText("Answer", 200),
  updatedAt: instantField,
});
export type ProfileAnswer = z.output<typeof profileAnswerSchema>;

export const profileAnswerKey = (answer: { customerId: string; questionId: string }): string =>
  `${answer.customerId}:${answer.questionId}`;
