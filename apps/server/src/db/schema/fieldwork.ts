import type { CallOutcome, JourneyStop, SurveyAnswers, SurveyQuestion } from "@sales-crm/domain";
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { instant, synced } from "./columns";
import { users } from "./company";
import { customers } from "./customers";

const aboutCustomer = {
  customerId: uuid()
    .notNull()
    .references(() => customers.id),
};

const byUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id),
};

export const calls = pgTable(
  "calls",
  {
    id: uuid().primaryKey(),
    ...aboutCustomer,
    ...byUser,
    at: instant().notNull(),
    outcome: text().$type<CallOutcome>().notNull(),
    notes: text(),
    nextCallDate: date(),
    ...synced,
  },
  (table) => [
    index("calls_changed").on(table.changedAt, table.id),
    index("calls_customer").on(table.customerId),
    index("calls_at").on(table.at, table.id),
  ],
);

export const journeys = pgTable(
  "journeys",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...byUser,
    date: date().notNull(),
    stops: jsonb().$type<JourneyStop[]>().notNull(),
    updatedAt: instant().notNull(),
    ...synced,
  },
  (table) => [
    uniqueIndex("journeys_day").on(table.userId, table.date),
    index("journeys_changed").on(table.changedAt, table.id),
  ],
);

export const profileQuestions = pgTable("profile_questions", {
  id: uuid().primaryKey().defaultRandom(),
  text: text().notNull(),
  answers: jsonb().$type<string[]>().notNull(),
  /** No longer offered, but a tablet that was offline may still send one. */
  pastAnswers: jsonb().$type<string[]>().notNull().default([]),
  order: integer().notNull().default(0),
  deletedAt: instant(),
  ...synced,
});

export const profileAnswers = pgTable(
  "profile_answers",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...aboutCustomer,
    questionId: uuid()
      .notNull()
      .references(() => profileQuestions.id),
    answer: text().notNull(),
    updatedAt: instant().notNull(),
    ...synced,
  },
  (table) => [
    uniqueIndex("profile_answers_key").on(table.customerId, table.questionId),
    index("profile_answers_changed").on(table.changedAt, table.id),
  ],
);

export const surveys = pgTable("surveys", {
  id: uuid().primaryKey().defaultRandom(),
  title: text().notNull(),
  activeFrom: date().notNull(),
  activeTo: date().notNull(),
  questions: jsonb().$type<SurveyQuestion[]>().notNull(),
  /** Each earlier version of the questions, which a tablet that was offline may still answer. */
  pastQuestions: jsonb().$type<SurveyQuestion[][]>().notNull().default([]),
  deletedAt: instant(),
  ...synced,
});

export const surveyResponses = pgTable(
  "survey_responses",
  {
    id: uuid().primaryKey(),
    surveyId: uuid()
      .notNull()
      .references(() => surveys.id),
    ...aboutCustomer,
    ...byUser,
    answers: jsonb().$type<SurveyAnswers>().notNull(),
    submittedAt: instant().notNull(),
    ...synced,
  },
  (table) => [
    uniqueIndex("survey_responses_once").on(table.customerId, table.surveyId),
    index("survey_responses_survey").on(table.surveyId),
    index("survey_responses_changed").on(table.changedAt, table.id),
  ],
);

/** Edits that arrived stamped in the future, so that a replay of one is known for what it is. */
export const futureEdits = pgTable("future_edits", { digest: text().primaryKey() });
