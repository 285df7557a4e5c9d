import { Module } from "@nestjs/common";

import { ResponsesController } from "./responses.controller";
import { ResponsesService } from "./responses.service";
import { SurveysController } from "./surveys.controller";
import { SurveysService } from "./surveys.service";

@Module({
  controllers: [ResponsesController, SurveysController],
  providers: [ResponsesService, SurveysService],
})
export class SurveysModule {}
