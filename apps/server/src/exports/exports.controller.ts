import { Controller, Get, Query, Res } from "@nestjs/common";
import { ApiProduces } from "@nestjs/swagger";
import { type OrderFilter, orderFilterSchema, reportQuerySchema } from "@sales-crm/domain";
import type { Response } from "express";

import { AdminOnly } from "../common/access";
import { Database } from "../db/database";
import { sendCsv } from "./csv-download";
import {
  type FieldworkFilter,
  callsExport,
  profileAnswersExport,
  surveyResponsesExport,
} from "./fieldwork-exports";
import { ordersExport } from "./orders-export";

const schema = reportQuerySchema.partial();

@Controller("office")
@AdminOnly()
@ApiProduces("text/csv")
export class ExportsController {
  constructor(private readonly database: Database) {}

  @Get("orders.csv")
  async orders(
    @Query({ schema: orderFilterSchema }) filter: OrderFilter,
    @Res() response: Response,
  ): Promise<void> {
    await sendCsv(response, "orders", await ordersExport(this.database.orm, filter));
  }

  @Get("calls.csv")
  async calls(
    @Query({ schema }) filter: FieldworkFilter,
    @Res() response: Response,
  ): Promise<void> {
    await sendCsv(response, "calls", await callsExport(this.database.orm, filter));
  }

  @Get("profile-answers.csv")
  async profileAnswers(
    @Query({ schema }) filter: FieldworkFilter,
    @Res() response: Response,
  ): Promise<void> {
    await sendCsv(
      response,
      "profile-answers",
      await profileAnswersExport(this.database.orm, filter),
    );
  }

  @Get("survey-responses.csv")
  async surveyResponses(
    @Query({ schema }) filter: FieldworkFilter,
    @Res() response: Response,
  ): Promise<void> {
    await sendCsv(
      response,
      "survey-responses",
      await surveyResponsesExport(this.database.orm, filter),
    );
  }
}
