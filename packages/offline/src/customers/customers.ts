import {
  type Customer,
  type CustomerDetails,
  customerDetailsSchema,
  searchWords,
} from "@sales-crm/domain";

import type { Context } from "../context";
import { RuleError } from "../errors";
import { storeAndQueue } from "../outbox/items";
import { findRecord, selectRecords } from "../records/store";
import { valid } from "../validate";
import { editCustomer, requireCustomer, requireFreeCode } from "./edit";
import { isNewCustomer, moveWork } from "./move-work";
import { type CustomerView, LISTED, findCodeHolder, selectCustomerViews } from "./queries";

export class Customers {
  constructor(private readonly context: Context) {}

  /** By name. Each word of the query must be in the name, the code or the town. */
  search(query: string, limit: number, offset = 0): Promise<Customer[]> {
    const words = searchWords(query);
    const matches = words.map(() => "AND instr(searchText, ?)").join(" ");
    const clause = `WHERE ${LISTED} ${matches} ORDER BY searchText LIMIT ? OFFSET ?`;
    return this.context.database.read((reader) =>
      selectRecords(reader, "customers", clause, ...words, limit, offset),
    );
  }

  async count(): Promise<number> {
    const [row] = await this.context.database.read((reader) =>
      reader.query<{ count: number }>(`SELECT count(*) AS count FROM customers WHERE ${LISTED}`),
    );
    return row?.count ?? 0;
  }

  async find(id: string): Promise<CustomerView | null> {
    const [customer] = await this.context.database.read((reader) =>
      selectCustomerViews(reader, [id]),
    );
    return customer ?? null;
  }

  async create(details: CustomerDetails): Promise<Customer> {
    const { database, clock, newId, userId, requestSync } = this.context;
    const created = await database.write(async (tx) => {
      const territoryId = (await findRecord(tx, "users", userId))?.territoryId;
      if (!territoryId) throw new RuleError("Head office has not given you a territory yet.");
      const customer: Customer = {
        ...valid(customerDetailsSchema, details),
        id: newId(),
        territoryId,
        lastVisitAt: null,
        nextCallDate: null,
        deletedAt: null,
        updatedAt: clock.now(),
      };
      await requireFreeCode(tx, customer.code, customer.id);
      await storeAndQueue(tx, "customer", customer, customer.updatedAt);
      return customer;
    });
    requestSync();
    return created;
  }

  async update(id: string, details: CustomerDetails): Promise<void> {
    await this.edit(id, valid(customerDetailsSchema, details));
  }

  /** "Delete" for a customer without orders, "Hide" for one with them: its history stays. */
  remove(id: string): Promise<void> {
    return this.edit(id, { deletedAt: this.context.clock.now() });
  }

  /** The customer on this tablet that a refused new one's work can move to: the one with its code. */
  findExisting(refusedId: string): Promise<Customer | null> {
    return this.context.database.read(async (reader) => {
      if (!(await isNewCustomer(reader, refusedId))) return null;
      return findCodeHolder(reader, (await requireCustomer(reader, refusedId)).code, refusedId);
    });
  }

  async moveWork(refusedId: string, existingId: string): Promise<void> {
    const { database, clock, requestSync } = this.context;
    await database.write(async (tx) => {
      await moveWork(tx, clock, refusedId, existingId);
      await requireCustomer(tx, existingId);
    });
    requestSync();
  }

  private async edit(id: string, changes: Partial<Customer>): Promise<void> {
    const { database, clock, requestSync } = this.context;
    await database.write((tx) => editCustomer(tx, clock, id, changes));
    requestSync();
  }
}
