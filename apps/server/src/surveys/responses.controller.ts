import { Body, Controller, Post } from "@nestjs/common";
import {
  type SurveyResponseUpload,
  type Receipt,
  surveyResponseUploadSchema,
  receiptSchema,
} from "@sales-crm/domain";

import { CurrentUser, type Caller } from "../common/access";
import { Reply } from "../common/reply";
import { ResponsesService } from "./responses.service";

@Controller("surveys")
export class ResponsesController {
  constructor(private readonly responses: ResponsesService) {}

  @Post()
  @Reply(receiptSchema)
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: surveyResponseUploadSchema }) upload: SurveyResponseUpload,
  ): Promise<Receipt> {
    await this.responses.receive(caller, upload);
    return { id: upload.id };
  }
}
