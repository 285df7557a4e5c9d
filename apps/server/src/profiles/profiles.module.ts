import { Module } from "@nestjs/common";

import { AnswersController } from "./answers.controller";
import { AnswersService } from "./answers.service";
import { QuestionsController } from "./questions.controller";
import { QuestionsService } from "./questions.service";

@Module({
  controllers: [AnswersController, QuestionsController],
  providers: [AnswersService, QuestionsService],
})
export class ProfilesModule {}
