import { Body, Controller, Post } from "@nestjs/common";
import { type CallUpload, type Receipt, callUploadSchema, receiptSchema } from "@sales-crm/domain";

import { CurrentUser, type Caller } from "../common/access";
import { Reply } from "../common/reply";
import { CallsService } from "./calls.service";

@Controller("calls")
export class CallsController {
  constructor(private readonly calls: CallsService) {}

  @Post()
  @Reply(receiptSchema)
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: callUploadSchema }) upload: CallUpload,
  ): Promise<Receipt> {
    await this.calls.receive(caller, upload);
    return { id: upload.id };
  }
}
