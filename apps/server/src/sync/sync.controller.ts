import { Controller, Get, Header, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { type SyncQuery, syncPageSchema, syncQuerySchema } from "@sales-crm/domain";

import { type Caller, CurrentUser } from "../common/access";
import { SyncService } from "./sync.service";

@Controller("sync")
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Header("Content-Type", "application/json; charset=utf-8")
  @ApiOkResponse({ standardSchema: syncPageSchema })
  pull(
    @CurrentUser() caller: Caller,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<string> {
    return this.sync.page(caller, query);
  }
}
