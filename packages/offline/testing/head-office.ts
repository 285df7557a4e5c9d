import { type Collection, type RecordOf, collections, syncPageSchema } from "@sales-crm/domain";

import type { FakeOffice } from "./fake/office";
import type { Transport } from "./network";

type FakeOnly = "territory" | "revokeTokens" | "addPastOrder" | "addPastCall" | "updateQuestion";

/** The fake's office, or the real one through its routes. A refusal throws an error with `code`. */
export type Office = {
  [Name in Exclude<keyof FakeOffice, FakeOnly>]: (
    ...args: Parameters<FakeOffice[Name]>
  ) => ReturnType<FakeOffice[Name]> | Promise<ReturnType<FakeOffice[Name]>>;
};

/** A server as the contract suite and the simulation see it, be it the fake or the real one. */
export interface HeadOffice {
  transport: Transport;
  office: Office;
}

export interface Pulled {
  changes: { [Name in Collection]: RecordOf<Name>[] };
  deletions: Record<Collection, string[]>;
  cursor: string;
  epoch: string;
}

/** Every page of one sync, joined, without the engine. */
export async function pullAll(
  transport: Transport,
  token: string,
  since?: string,
): Promise<Pulled> {
  const pages = [];
  let page: string | undefined;
  do {
    const { body } = await transport({
      method: "GET",
      path: "/sync",
      query: { since, page },
      token,
    });
    pages.push(syncPageSchema.parse(body));
    page = pages.at(-1)!.nextPage ?? undefined;
  } while (page);

  const [whole, ...rest] = pages as [(typeof pages)[0], ...typeof pages];
  for (const name of collections) {
    for (const { changes, deletions } of rest) {
      (whole.changes[name] as unknown[]).push(...changes[name]);
      whole.deletions[name].push(...deletions[name]);
    }
  }
  return whole;
}
