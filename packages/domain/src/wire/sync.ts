import { z } from "zod";

import { orderSchema } from "../orders/order";
import { callSchema } from "../records/call";
import { customerSchema } from "../records/customer";
import { journeySchema } from "../records/journey";
import { productSchema } from "../records/product";
import { profileAnswerSchema, profileQuestionSchema } from "../records/profile";
import { settingsSchema } from "../records/settings";
import { surveyResponseSchema, surveySchema } from "../records/survey";
import { territorySchema, userSchema } from "../records/user";
import { instantField } from "./fields";
import { uncheckedList } from "./unchecked";

/** What a rep needs before they can work. It is sent first. */
const workingSet = {
  settings: settingsSchema,
  /** The caller's own record alone. */
  users: userSchema,
  territories: territorySchema,
  profileQuestions: profileQuestionSchema,
  surveys: surveySchema,
  journeys: journeySchema,
  customers: customerSchema,
  products: productSchema,
};

const history = {
  orders: orderSchema,
  calls: callSchema,
  profileAnswers: profileAnswerSchema,
  surveyResponses: surveyResponseSchema,
};

/** Every synced collection, in the order in which a pull delivers them. */
export const collectionSchemas = { ...workingSet, ...history };

export type Collection = keyof typeof collectionSchemas;
export type RecordOf<Name extends Collection> = z.output<(typeof collectionSchemas)[Name]>;

export const collections = Object.keys(collectionSchemas) as Collection[];
export const historyCollections = Object.keys(history) as Collection[];

const listOf = (item: z.ZodType): z.ZodType => z.array(item).default([]);

const perCollection = <Shape>(list: (name: Collection) => z.ZodType): Shape =>
  Object.fromEntries(collections.map((name) => [name, list(name)])) as Shape;

type List<Item extends z.ZodType> = z.ZodDefault<z.ZodArray<Item>>;
type ChangesShape = { [Name in Collection]: List<(typeof collectionSchemas)[Name]> };
type DeletionsShape = Record<Collection, List<z.ZodString>>;

export const syncQuerySchema = z.object({
  since: instantField.or(z.literal("")).optional(),
  page: z.string().max(1000).optional(),
});
export type SyncQuery = z.output<typeof syncQuerySchema>;

export const syncPageSchema = z.object({
  changes: z.object(perCollection<ChangesShape>((name) => listOf(collectionSchemas[name]))),
  deletions: z.object(perCollection<DeletionsShape>(() => listOf(z.string()))),
  nextPage: z.string().nullable(),
  cursor: instantField,
  epoch: z.string(),
  serverTime: instantField,
});
export type SyncPage = z.output<typeof syncPageSchema>;

/** A page as a tablet reads it. */
export const receivedPageSchema = syncPageSchema.extend({
  changes: z.object(perCollection<ChangesShape>((name) => uncheckedList(collectionSchemas[name]))),
});
