import { z } from "zod";

import type { Day } from "../days";
import { limits } from "../limits";
import { dayField, idField, instantField, requiredText, text } from "../wire/fields";
import { answerChoicesField } from "./profile";

export const SURVEY_SCALE = [1, 2, 3, 4, 5] as const;

export const surveyQuestionSchema = z
  .object({
    id: requiredText("Question id", 64),
    text: requiredText("Question", 500),
    type: z.enum(["choice", "scale", "text"]),
    options: answerChoicesField.nullish(),
  })
  .refine((question) => question.type !== "choice" || question.options, {
    path: ["options"],
    message: "Give at least two answers",
  });
export type SurveyQuestion = z.output<typeof surveyQuestionSchema>;

export const surveyFieldsSchema = z.object({
  title: requiredText("Title", 200),
  activeFrom: dayField,
  activeTo: dayField,
  questions: z
    .array(surveyQuestionSchema)
    .min(1, "Add at least one question")
    .max(100, "A survey can have at most 100 questions")
    .refine(
      (questions) => new Set(questions.map(({ id }) => id)).size === questions.length,
      "Two questions share an id",
    ),
});

export const surveyInputSchema = surveyFieldsSchema.refine(
  (survey) => survey.activeFrom <= survey.activeTo,
  { path: ["activeTo"], message: "The last day cannot be before the first" },
);

export const surveySchema = surveyFieldsSchema.extend({ id: idField });
export type Survey = z.output<typeof surveySchema>;

const answerField = z.int().or(text("An answer", limits.noteLength));

/** Blank text stands for no answer. */
export type FormAnswer = z.output<typeof answerField>;

export const surveyResponseSchema = z.object({
  id: idField,
  surveyId: idField,
  customerId: idField,
  userId: idField,
  answers: z.record(text("Question id", 64), answerField),
  submittedAt: instantField,
});
export type SurveyResponse = z.output<typeof surveyResponseSchema>;
export type SurveyAnswers = SurveyResponse["answers"];

/** The body of `POST /surveys`. The token says who asked. */
export const surveyResponseUploadSchema = surveyResponseSchema.omit({ userId: true });
export type SurveyResponseUpload = z.output<typeof surveyResponseUploadSchema>;

export const ALREADY_ANSWERED = "Already answered";

export const isSurveyActive = (survey: Survey, day: Day): boolean =>
  survey.activeFrom <= day && day <= survey.activeTo;

/** What a choice or a scale offers. A text question offers nothing. */
export const offeredAnswers = (question: SurveyQuestion): readonly (string | number)[] =>
  question.type === "scale"
    ? SURVEY_SCALE
    : question.type === "choice"
      ? (question.options ?? [])
      : [];

/** A choice or a scale needs one of its answers; a text question may be left blank. */
export function surveyAnswerProblem(
  question: SurveyQuestion,
  answer: string | number | undefined,
): string | null {
  if (question.type === "text")
    return typeof answer === "number" ? "The answer must be text" : null;
  return answer !== undefined && offeredAnswers(question).includes(answer)
    ? null
    : "Choose an answer";
}

/** A response's answers in the order of the survey's questions, as a form holds them. */
export const surveyFormSchema = (
  survey: Survey,
): z.ZodType<{ answers: FormAnswer[] }, { answers: FormAnswer[] }> =>
  z.object({
    answers: z.array(answerField).superRefine((answers, context) =>
      survey.questions.forEach((question, index) => {
        const message = surveyAnswerProblem(question, answers[index]);
        if (message) context.addIssue({ code: "custom", message, path: [index] });
      }),
    ),
  });
