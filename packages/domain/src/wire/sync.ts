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

function listPerCollection<Shape>(itemOf: (name: Collection) => z.ZodType): Shape {
  const lists = collections.map((name) => [name, z.array(itemOf(name)).default([])]);
  return Object.fromEntries(lists) as Shape;
}

type List<Item extends z.ZodType> = z.ZodDefault<z.ZodArray<Item>>;
type ChangesShape = { [Name in Collection]: List<(typeof collectionSchemas)[Name]> };
type DeletionsShape = Record<Collection, List<z.ZodString>>;

export const syncQuerySchema = z.object({
  since: instantField.or(z.literal("")).optional(),
  page: z.string().max(1000).optional(),
});
export type SyncQuery = z.output<typeof syncQuerySchema>;

export const syncPageSchema = z.object({
  changes: z.object(listPerCollection<ChangesShape>((name) => collectionSchemas[name])),
  deletions: z.object(listPerCollection<DeletionsShape>(() => z.string())),
  nextPage: z.string().nullable(),
  cursor: instantField,
  epoch: z.string(),
  serverTime: instantField,
});
export type SyncPage = z.output<typeof syncPageSchema>;
