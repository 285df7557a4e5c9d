import { z } from "zod";

import { limits } from "../limits";
import { customerSchema } from "../records/customer";
import { surveySchema } from "../records/survey";
import { roleSchema, userSchema } from "../records/user";
import { idField, instantField, text } from "../wire/fields";

export const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce
    .number()
    .int()
    .min(1)
    .max(limits.pageSize, `A page holds at most ${limits.pageSize} items`)
    .default(50),
  search: text("The search", 200).optional(),
});
export type ListQuery = z.output<typeof listQuerySchema>;

export const territoryListQuerySchema = listQuerySchema.extend({ territoryId: idField.optional() });

export const userListQuerySchema = territoryListQuerySchema.extend({ role: roleSchema.optional() });

export interface Page<Item> {
  items: Item[];
  total: number;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt }> =>
  z.object({ items: z.array(item), total: z.int() });

export const officeUserSchema = userSchema.extend({
  territoryName: z.string().nullable(),
  lastSyncAt: instantField.nullable(),
});
export type OfficeUser = z.output<typeof officeUserSchema>;

export const officeCustomerSchema = customerSchema.extend({ territoryName: z.string() });
export type OfficeCustomer = z.output<typeof officeCustomerSchema>;

export const officeSurveySchema = surveySchema.extend({ responseCount: z.int() });
export type OfficeSurvey = z.output<typeof officeSurveySchema>;
