import { Body, Controller, Post } from "@nestjs/common";
import {
  type ProfileAnswer,
  type Receipt,
  profileAnswerSchema,
  profileAnswerKey,
  receiptSchema,
} from "@sales-crm/domain";

import { CurrentUser, type Caller } from "../common/access";
import { Reply } from "../common/reply";
import { AnswersService } from "./answers.service";

@Controller("profile-answers")
export class AnswersController {
  constructor(private readonly answers: AnswersService) {}

  @Post()
  @Reply(receiptSchema)
  async receive(
    @CurrentUser() caller: Caller,
    @Body({ schema: profileAnswerSchema }) upload: ProfileAnswer,
  ): Promise<Receipt> {
    await this.answers.receive(caller, upload);
    return { id: profileAnswerKey(upload) };
  }
}
