// The real server behind the same face as the fake, for the contract suite and the simulation.
import { randomUUID } from "node:crypto";

import { type Customer, type Page, moneyToText } from "@sales-crm/domain";
import {
  type HeadOffice,
  REP_PASSWORD,
  type Transport,
  aQuestion,
  aSurvey,
} from "@sales-crm/offline/testing";

import { Api, withQuery } from "./api";
import { Office } from "./office";
import type { Server } from "./server";

const transportTo =
  (server: Server): Transport =>
  ({ method, path, query, token, body }) =>
    new Api(server, token).request(method, withQuery(path, query), body);

export async function realHeadOffice(server: Server): Promise<HeadOffice> {
  const office = await Office.signIn(server);
  const change = (things: string) => (id: string, changes: object) =>
    office.patch<void>(`/office/${things}/${id}`, changes);
  const remove = (things: string) => async (id: string) =>
    void (await office.delete(`/office/${things}/${id}`));
  return {
    transport: transportTo(server),
    office: {
      updateSettings: (changes) => office.patch("/office/settings", changes),
      addTerritory: (name) => office.addTerritory(name),
      addRep: (fields) =>
        office.post("/office/users", {
          email: `${randomUUID()}@example.com`,
          name: "Rep",
          password: REP_PASSWORD,
          ...fields,
        }),
      updateRep: change("users"),
      addProduct: (fields) => office.addProduct(fields),
      updateProduct: (id, { casePrice, ...changes }) =>
        change("products")(id, {
          ...changes,
          casePrice: casePrice === undefined ? undefined : moneyToText(casePrice),
        }),
      deleteProduct: remove("products"),
      addCustomer: (fields) => office.addCustomer(fields!.territoryId!, fields),
      updateCustomer: change("customers"),
      deleteCustomer: remove("customers"),
      addQuestion: (fields) => office.post("/office/profile-questions", aQuestion(fields)),
      deleteQuestion: remove("profile-questions"),
      addSurvey: (fields) => office.post("/office/surveys", aSurvey(fields)),
      deleteSurvey: remove("surveys"),
      customersIn: async (id) =>
        (await office.get<Page<Customer>>(`/office/customers?territoryId=${id}&pageSize=200`))
          .items,
      async ordersOf(userId) {
        const { items } = await office.orders(`userId=${userId}&pageSize=200`);
        return Promise.all(items.map(({ id }) => office.order(id)));
      },
      flagsOf: async (id) => (await office.order(id)).flags.map(({ code }) => code),
      acceptOrder: async (id) => void (await office.accept(id)),
    },
  };
}
