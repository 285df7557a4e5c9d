import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import {
  type AcceptManyResult,
  type ListQuery,
  type OfficeOrder,
  type OfficeOrderSummary,
  type OrderFilter,
  type Page,
  acceptManyResultSchema,
  acceptManySchema,
  officeOrderSchema,
  officeOrderSummarySchema,
  orderListQuerySchema,
  pageOf,
} from "@sales-crm/domain";

import { AdminOnly, type Caller, CurrentUser } from "../common/access";
import { Reply } from "../common/reply";
import { Id } from "../common/validation";
import { OfficeOrdersService } from "./office-orders.service";

@AdminOnly()
@Controller("office/orders")
export class OfficeOrdersController {
  constructor(private readonly orders: OfficeOrdersService) {}

  @Get()
  @Reply(pageOf(officeOrderSummarySchema))
  list(
    @Query({ schema: orderListQuerySchema }) query: ListQuery & OrderFilter,
  ): Promise<Page<OfficeOrderSummary>> {
    return this.orders.list(query);
  }

  @Get(":id")
  @Reply(officeOrderSchema)
  get(@Id() id: string): Promise<OfficeOrder> {
    return this.orders.get(id);
  }

  @Post(":id/accept")
  @Reply(officeOrderSchema)
  accept(@CurrentUser() caller: Caller, @Id() id: string): Promise<OfficeOrder> {
    return this.orders.accept(caller, id);
  }

  @Post("accept")
  @Reply(acceptManyResultSchema)
  acceptMany(
    @CurrentUser() caller: Caller,
    @Body({ schema: acceptManySchema }) { ids }: { ids: string[] },
  ): Promise<AcceptManyResult> {
    return this.orders.acceptUnflagged(caller, ids);
  }
}
