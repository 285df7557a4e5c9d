import { Body, Controller, Post } from "@nestjs/common";
import { type Journey, type Receipt, journeySchema, receiptSchema } from "@sales-crm/domain";

import { CurrentUser, type Caller } from "../common/access";
import { Reply } from "../common/reply";
import { JourneysService } from "./journeys.service";

@Controller("journey")
export class JourneysController {
  constructor(private readonly journeys: JourneysService) {}

  @Post()
  @Reply(receiptSchema)
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: journeySchema }) upload: Journey,
  ): Promise<Receipt> {
    await this.journeys.receive(caller, upload);
    return { id: upload.date };
  }
}
