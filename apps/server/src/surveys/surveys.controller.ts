import { Controller } from "@nestjs/common";
import { officeSurveySchema, surveyInputSchema } from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { SurveysService } from "./surveys.service";

@Controller("office/surveys")
export class SurveysController extends RecordsController({
  item: officeSurveySchema,
  input: surveyInputSchema,
}) {
  constructor(surveys: SurveysService) {
    super(surveys);
  }
}
