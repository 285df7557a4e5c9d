import {
  type OfficeCustomer,
  type OfficeOrderSummary,
  type OfficeSurvey,
  type OfficeUser,
  type Product,
  type ProfileQuestion,
  type Territory,
  officeCustomerSchema,
  officeOrderSummarySchema,
  officeSurveySchema,
  officeUserSchema,
  productSchema,
  profileQuestionSchema,
  territorySchema,
} from "@sales-crm/domain";
import type { z } from "zod";

export interface Identified {
  id: string;
}

/** A kind of record that head office lists. */
export interface Resource<Item extends Identified> {
  path: string;
  one: string;
  many: string;
  schema: z.ZodType<Item, object>;
  nameOf: (item: Item) => string;
  /** Tells apart, in a picker, two records with the same name. */
  detailOf?: (item: Item) => string;
}

export const orders: Resource<OfficeOrderSummary> = {
  path: "/office/orders",
  one: "order",
  many: "orders",
  schema: officeOrderSummarySchema,
  nameOf: (order) => order.reference,
};

export const products: Resource<Product> = {
  path: "/office/products",
  one: "product",
  many: "products",
  schema: productSchema,
  nameOf: (product) => product.name,
};

export const customers: Resource<OfficeCustomer> = {
  path: "/office/customers",
  one: "customer",
  many: "customers",
  schema: officeCustomerSchema,
  nameOf: (customer) => customer.name,
  detailOf: (customer) => [customer.code, customer.town].filter(Boolean).join(" · "),
};

export const territories: Resource<Territory> = {
  path: "/office/territories",
  one: "territory",
  many: "territories",
  schema: territorySchema,
  nameOf: (territory) => territory.name,
};

export const users: Resource<OfficeUser> = {
  path: "/office/users",
  one: "user",
  many: "users",
  schema: officeUserSchema,
  nameOf: (user) => user.name,
  detailOf: (user) => user.email,
};

export const profileQuestions: Resource<ProfileQuestion> = {
  path: "/office/profile-questions",
  one: "question",
  many: "questions",
  schema: profileQuestionSchema,
  nameOf: (question) => question.text,
};

export const surveys: Resource<OfficeSurvey> = {
  path: "/office/surveys",
  one: "survey",
  many: "surveys",
  schema: officeSurveySchema,
  nameOf: (survey) => survey.title,
};
