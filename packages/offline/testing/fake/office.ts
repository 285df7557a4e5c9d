import { randomUUID } from "node:crypto";

import {
  type Call,
  type Customer,
  type Order,
  type OrderFlag,
  type Product,
  type ProfileQuestion,
  type RecordOf,
  type Settings,
  type Survey,
  type Territory,
  type User,
  defaultSettings,
} from "@sales-crm/domain";

import { SETTINGS_KEY } from "../../src/records/tables";
import { aCustomer, aProduct, aQuestion, aSurvey } from "../builders";
import { putCustomer, requireFreeCode } from "./customers";
import type { Store } from "./store";

type Editable = "products" | "surveys" | "profileQuestions" | "users" | "orders";

export const REP_PASSWORD = "a password for tests";

/** What head office does in the admin panel. */
export class FakeOffice {
  /** Where reps and customers go unless told otherwise. */
  readonly territory: Territory;

  constructor(private readonly store: Store) {
    store.put("settings", SETTINGS_KEY, { record: defaultSettings });
    this.territory = this.addTerritory("North");
  }

  updateSettings(changes: Partial<Settings>): void {
    const { record } = this.store.row("settings", SETTINGS_KEY)!;
    this.store.put("settings", SETTINGS_KEY, { record: { ...record, ...changes } });
  }

  addTerritory(name: string): Territory {
    return this.add("territories", { id: randomUUID(), name });
  }

  /** Signs in with `REP_PASSWORD`. */
  addRep(fields: Partial<User> = {}): User {
    const number = this.store.rows("users").length + 1;
    const email = fields.email ?? `rep${number}@example.com`;
    return this.add("users", {
      id: randomUUID(),
      email,
      authSubject: email,
      name: `Rep ${number}`,
      role: "rep",
      territoryId: this.territory.id,
      disabled: false,
      ...fields,
    });
  }

  updateRep(id: string, changes: Partial<User>): void {
    this.update("users", id, changes);
  }

  /** Every later call with one of this rep's tokens gets a 401. */
  revokeTokens(userId: string): void {
    const { tokens } = this.store.data;
    for (const [token, owner] of tokens) if (owner === userId) tokens.delete(token);
  }

  addProduct(fields?: Partial<Product>): Product {
    return this.add("products", aProduct(fields));
  }

  /** `{ active: false }` withdraws it. */
  updateProduct(id: string, changes: Partial<Product>): void {
    this.update("products", id, changes);
  }

  deleteProduct(id: string): void {
    this.update("products", id, { active: false });
    this.store.put("products", id, { deleted: true });
  }

  addCustomer(fields?: Partial<Customer>): Customer {
    const customer = aCustomer({
      territoryId: this.territory.id,
      updatedAt: this.store.now(),
      ...fields,
    });
    if (fields?.code) requireFreeCode(this.store, customer);
    putCustomer(this.store, customer);
    return customer;
  }

  /** A new `territoryId` moves it. */
  updateCustomer(id: string, changes: Partial<Customer>): void {
    const customer = {
      ...this.store.row("customers", id)!.record,
      ...changes,
      updatedAt: this.store.now(),
    };
    if (changes.code) requireFreeCode(this.store, customer);
    putCustomer(this.store, customer);
  }

  deleteCustomer(id: string): void {
    this.updateCustomer(id, { deletedAt: this.store.now() });
  }

  addQuestion(fields?: Partial<ProfileQuestion>): ProfileQuestion {
    return this.add("profileQuestions", aQuestion(fields));
  }

  updateQuestion(id: string, changes: Partial<ProfileQuestion>): void {
    const { record, pastAnswers = [] } = this.store.row("profileQuestions", id)!;
    this.store.put("profileQuestions", id, {
      record: { ...record, ...changes },
      pastAnswers: [...pastAnswers, ...record.answers],
    });
  }

  deleteQuestion(id: string): void {
    this.store.put("profileQuestions", id, { deleted: true });
  }

  addSurvey(fields?: Partial<Survey>): Survey {
    return this.add("surveys", aSurvey(fields));
  }

  deleteSurvey(id: string): void {
    this.store.put("surveys", id, { deleted: true });
  }

  /** History that arrived before the test began. Build it with `anOrder`. */
  addPastOrder(order: Order): Order {
    return this.add("orders", order);
  }

  addPastCall(call: Call): Call {
    return this.add("calls", call);
  }

  customersIn(territoryId: string): Customer[] {
    return this.store
      .list("customers")
      .filter((customer) => customer.territoryId === territoryId && !customer.deletedAt);
  }

  ordersOf(userId: string): Order[] {
    return this.store.list("orders").filter((order) => order.userId === userId);
  }

  flagsOf(orderId: string): readonly OrderFlag["code"][] {
    return this.store.row("orders", orderId)?.flags ?? [];
  }

  acceptOrder(id: string): void {
    this.update("orders", id, { status: "accepted" });
  }

  private add<Name extends Editable | "territories" | "calls">(
    name: Name,
    record: RecordOf<Name>,
  ): RecordOf<Name> {
    this.store.put(name, (record as { id: string }).id, { record });
    return record;
  }

  private update<Name extends Editable>(
    name: Name,
    id: string,
    changes: Partial<RecordOf<Name>>,
  ): void {
    this.store.put(name, id, { record: { ...this.store.row(name, id)!.record, ...changes } });
  }
}
