import { Controller, Get, Query } from "@nestjs/common";
import { type SyncPage, type SyncQuery, syncPageSchema, syncQuerySchema } from "@sales-crm/domain";

import { type Caller, CurrentUser } from "../common/access";
import { Reply } from "../common/reply";
import { SyncService } from "./sync.service";

@Controller("sync")
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Get()
  @Reply(syncPageSchema)
  pull(
    @CurrentUser() caller: Caller,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<SyncPage> {
    return this.sync.page(caller, query);
  }
}
