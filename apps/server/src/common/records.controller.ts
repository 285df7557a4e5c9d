import { Body, Delete, Get, HttpCode, Patch, Post, Query, type Type } from "@nestjs/common";
import { type ListQuery, type Page, listQuerySchema, pageOf, patchOf } from "@sales-crm/domain";
import type { z } from "zod";

import { AdminOnly, type Caller, CurrentUser } from "./access";
import { refuseDuplicate } from "./conflicts";
import { Reply } from "./reply";
import { Id } from "./validation";

/** A kind of record that head office maintains. */
export interface Records<Item, Input> {
  list(query: ListQuery): Promise<Page<Item>>;
  get(id: string): Promise<Item>;
  /** Gives the new record's id. */
  create(input: Input): Promise<string>;
  update(id: string, patch: Partial<Input>, caller: Caller): Promise<void>;
  remove(id: string): Promise<void>;
}

interface Schemas<Item, Input> {
  item: z.ZodType<Item>;
  input: z.ZodObject & z.ZodType<Input>;
  query?: z.ZodType<ListQuery>;
}

/** The base of a controller with the five routes that every such kind has. */
export function RecordsController<Item, Input>({
  item,
  input,
  query = listQuerySchema,
}: Schemas<Item, Input>): Type<object> {
  @AdminOnly()
  class Routes {
    constructor(private readonly records: Records<Item, Input>) {}

    @Get()
    @Reply(pageOf(item))
    list(@Query({ schema: query }) filter: ListQuery): Promise<Page<Item>> {
      return this.records.list(filter);
    }

    @Get(":id")
    @Reply(item)
    get(@Id() id: string): Promise<Item> {
      return this.records.get(id);
    }

    @Post()
    @Reply(item, 201)
    async create(@Body({ schema: input }) fields: Input): Promise<Item> {
      return this.records.get(await this.records.create(fields).catch(refuseDuplicate));
    }

    @Patch(":id")
    @Reply(item)
    async update(
      @Id() id: string,
      @Body({ schema: patchOf(input) }) patch: Partial<Input>,
      @CurrentUser() caller: Caller,
    ): Promise<Item> {
      await this.records.update(id, patch, caller).catch(refuseDuplicate);
      return this.records.get(id);
    }

    @Delete(":id")
    @HttpCode(204)
    remove(@Id() id: string): Promise<void> {
      return this.records.remove(id);
    }
  }
  return Routes;
}
