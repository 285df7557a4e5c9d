import { Body, Controller, Post, Res } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import {
  type OrderReceipt,
  type OrderUpload,
  orderReceiptSchema,
  orderUploadSchema,
} from "@sales-crm/domain";
import type { Response } from "express";

import { type Caller, CurrentUser } from "../common/access";
import { IntakeService } from "./intake.service";

@Controller("orders")
export class IntakeController {
  constructor(private readonly intake: IntakeService) {}

  // Without `@Reply`: a receipt needs no encoding, and an interceptor slows the busiest route.
  @Post()
  @ApiCreatedResponse({ standardSchema: orderReceiptSchema })
  @ApiOkResponse({ description: "A replay", standardSchema: orderReceiptSchema })
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: orderUploadSchema }) order: OrderUpload,
    @Res({ passthrough: true }) response: Response,
  ): Promise<OrderReceipt> {
    const { stored, isReplay } = await this.intake.receive(caller, order);
    if (isReplay) response.status(200);
    return { id: stored.id, status: stored.status, sentAt: stored.sentAt };
  }
}
