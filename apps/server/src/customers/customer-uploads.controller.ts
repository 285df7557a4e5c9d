import { Body, Controller, Post } from "@nestjs/common";
import {
  type CustomerUpload,
  type Receipt,
  customerUploadSchema,
  receiptSchema,
} from "@sales-crm/domain";

import { CurrentUser, type Caller } from "../common/access";
import { Reply } from "../common/reply";
import { CustomerUploadsService } from "./customer-uploads.service";

@Controller("customers")
export class CustomerUploadsController {
  constructor(private readonly uploads: CustomerUploadsService) {}

  @Post()
  @Reply(receiptSchema)
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: customerUploadSchema }) upload: CustomerUpload,
  ): Promise<Receipt> {
    await this.uploads.receive(caller, upload);
    return { id: upload.id };
  }
}
