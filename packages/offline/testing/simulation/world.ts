import { randomUUID } from "node:crypto";

import type { Call, Product, ProfileQuestion, Survey, Territory, User } from "@sales-crm/domain";

import type { Draft } from "../../src/orders/draft";
import { REP_PASSWORD } from "../fake/office";
import type { HeadOffice } from "../head-office";
import { TestTablet } from "../tablet";

/** A tablet, and all that it has told its rep is stored. The checks hold it to that. */
export interface Rep {
  user: User;
  tablet: TestTablet;
  drafts: Map<string, Draft>;
  /** Orders by id, as they stood at Send. */
  queued: Map<string, Draft>;
  calls: Map<string, Call>;
  /** By `surveyResponseKey`. */
  answeredSurveys: Set<string>;
}

export interface SimulatedServer extends HeadOffice {
  time: () => number;
  /** Returns the function that restores it. A server that runs as a process has none. */
  backUp?: () => () => void;
}

export interface World {
  server: SimulatedServer;
  /** Starts every customer code, since one real server hosts many schedules. */
  prefix: string;
  territories: Territory[];
  reps: Rep[];
  products: Product[];
  question: ProfileQuestion;
  survey: Survey;
  restoreBackup?: () => void;
  restored: boolean;
}

export interface Action<Args extends unknown[]> {
  weight: number;
  run: (...args: Args) => unknown;
}

export const chosen = <Item>(items: readonly Item[], pick: number): Item | undefined =>
  items[pick % items.length];

/** So few that reps and head office often take the same one. */
export const aCode = ({ prefix }: World, pick: number): string => `${prefix}-${pick % 4}`;

/** Two territories, so that reps share customers and customers can move. */
export async function createWorld(server: SimulatedServer, tablets: number): Promise<World> {
  const { office } = server;
  const prefix = randomUUID().slice(0, 8);
  const world: World = {
    server,
    prefix,
    territories: [
      await office.addTerritory(`${prefix} A`),
      await office.addTerritory(`${prefix} B`),
    ],
    reps: [],
    products: [await office.addProduct(), await office.addProduct(), await office.addProduct()],
    question: await office.addQuestion(),
    survey: await office.addSurvey(),
    restored: false,
  };
  for (const { id } of [...world.territories, ...world.territories]) {
    await office.addCustomer({ territoryId: id });
  }
  for (let index = 0; index < tablets; index++) {
    const user = await office.addRep({ territoryId: chosen(world.territories, index)!.id });
    const credentials = { email: user.email, password: REP_PASSWORD };
    const tablet = new TestTablet(server.transport, credentials, { deviceTime: server.time });
    await tablet.signIn();
    await tablet.sync();
    world.reps.push({
      user,
      tablet,
      drafts: new Map(),
      queued: new Map(),
      calls: new Map(),
      answeredSurveys: new Set(),
    });
  }
  return world;
}

export async function endWorld({ server, reps, products, question }: World): Promise<void> {
  for (const { tablet } of reps) await tablet.close();
  for (const { id } of products) await server.office.deleteProduct(id);
  await server.office.deleteQuestion(question.id);
}
