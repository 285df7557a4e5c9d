import { Controller } from "@nestjs/common";
import { profileQuestionInputSchema, profileQuestionSchema } from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { QuestionsService } from "./questions.service";

@Controller("office/profile-questions")
export class QuestionsController extends RecordsController({
  item: profileQuestionSchema,
  input: profileQuestionInputSchema,
}) {
  constructor(questions: QuestionsService) {
    super(questions);
  }
}
