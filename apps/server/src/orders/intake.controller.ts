import { Body, Controller, Post, Res } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import {
  type OrderReceipt,
  type OrderUpload,
  orderReceiptSchema,
  orderUploadSchema,
} from "@sales-crm/domain";
import type { Response } from "express";

import { type Caller, CurrentUser } from "../common/access";
import { Reply } from "../common/reply";
import { IntakeService } from "./intake.service";

@Controller("orders")
export class IntakeController {
  constructor(private readonly intake: IntakeService) {}

  @Post()
  @Reply(orderReceiptSchema, 201)
  @ApiOkResponse({ description: "A replay", standardSchema: orderReceiptSchema })
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: orderUploadSchema }) order: OrderUpload,
    @Res({ passthrough: true }) response: Response,
  ): Promise<OrderReceipt> {
    const { receipt, isReplay } = await this.intake.receive(caller, order);
    if (isReplay) response.status(200);
    return receipt;
  }
}
