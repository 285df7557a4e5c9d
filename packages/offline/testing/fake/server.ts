import { randomUUID } from "node:crypto";

import {
  ACCOUNT_NOT_SET_UP,
  API_VERSION,
  type Collection,
  type Credentials,
  PRODUCT_NAME,
  type RecordOf,
  type Session,
  type User,
  callUploadSchema,
  credentialsSchema,
  customerUploadSchema,
  journeySchema,
  orderUploadSchema,
  profileAnswerSchema,
  surveyResponseUploadSchema,
  syncQuerySchema,
} from "@sales-crm/domain";

import type { ApiAnswer, ApiRequest, Transport } from "../network";
import { receiveCustomer } from "./customers";
import { receiveAnswer, receiveCall, receiveJourney, receiveResponse } from "./fieldwork";
import { FakeOffice, REP_PASSWORD } from "./office";
import { receiveOrder } from "./orders";
import { ApiError, parsed } from "./refusal";
import { type Backup, Store } from "./store";
import { syncPage } from "./sync";

const ok = (body: unknown): ApiAnswer => ({ status: 200, body });

/** The rep's routes, in memory. The contract suite holds it to the real server's behaviour. */
export class FakeServer {
  readonly office: FakeOffice;
  /** Records in a page of a sync. */
  pageSize = 2000;
  private readonly store: Store;

  constructor(readonly time: () => number = () => Date.now()) {
    this.store = new Store(time);
    this.office = new FakeOffice(this.store);
  }

  /** Give it to a `Network`, which adds the faults and the axios adapter. */
  readonly transport: Transport = async (request) => {
    try {
      return this.route(request);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, details } = error;
      return { status, body: { error: { code, message, details } } };
    }
  };

  /** What head office holds, in the order of arrival. */
  list<Name extends Collection>(name: Name): RecordOf<Name>[] {
    return this.store.list(name);
  }

  backup(): Backup {
    return this.store.backup();
  }

  restore(backup: Backup): void {
    this.store.restore(backup);
  }

  private route({ method, path, query, token, body }: ApiRequest): ApiAnswer {
    const route = `${method} ${path}`;
    if (route === "GET /health") return ok({ product: PRODUCT_NAME, apiVersion: API_VERSION });
    if (route === "POST /auth/login") return ok(this.signIn(parsed(credentialsSchema, body)));

    const { store } = this;
    const rep = this.caller(token);
    switch (route) {
      case "POST /auth/logout":
        store.data.tokens.delete(token!);
        return { status: 204, body: "" };
      case "GET /sync":
        return ok(syncPage(store, rep, parsed(syncQuerySchema, query ?? {}), this.pageSize));
      case "POST /orders":
        return receiveOrder(store, rep, parsed(orderUploadSchema, body));
      case "POST /customers":
        return ok(receiveCustomer(store, rep, parsed(customerUploadSchema, body)));
      case "POST /calls":
        return ok(receiveCall(store, rep, parsed(callUploadSchema, body)));
      case "POST /surveys":
        return ok(receiveResponse(store, rep, parsed(surveyResponseUploadSchema, body)));
      case "POST /profile-answers":
        return ok(receiveAnswer(store, rep, parsed(profileAnswerSchema, body)));
      case "POST /journey":
        return ok(receiveJourney(store, rep, parsed(journeySchema, body)));
      default:
        throw new ApiError(404, "not_found", `There is no ${route}.`);
    }
  }

  private signIn({ email, password }: Credentials): Session {
    const user = this.list("users").find((user) => user.email === email);
    if (!user || user.disabled) throw new ApiError(403, "account_not_set_up", ACCOUNT_NOT_SET_UP);
    if (password !== REP_PASSWORD) throw new ApiError(401, "wrong_password", "Wrong password");
    const token = randomUUID();
    this.store.data.tokens.set(token, user.id);
    return { token, user };
  }

  private caller(token = ""): User {
    const user = this.store.row("users", this.store.data.tokens.get(token) ?? "")?.record;
    if (user && !user.disabled) return user;
    throw new ApiError(401, "unauthenticated", "Sign in again.");
  }
}
