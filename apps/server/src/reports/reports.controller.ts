import { Controller, Get, Query } from "@nestjs/common";
import {
  type CustomerOrders,
  type ProductSales,
  type ReportQuery,
  type SurveyResult,
  type WeekSales,
  customerOrdersSchema,
  productSalesSchema,
  reportQuerySchema,
  surveyResultSchema,
  weekSalesSchema,
} from "@sales-crm/domain";
import { z } from "zod";

import { AdminOnly } from "../common/access";
import { Reply } from "../common/reply";
import { ReportsService } from "./reports.service";

type Report<Item> = Promise<{ items: Item[] }>;

const ReportOf = (item: z.ZodType): MethodDecorator => Reply(z.object({ items: z.array(item) }));

const schema = reportQuerySchema.refine(({ from, to }) => from <= to, {
  path: ["to"],
  message: "The last day cannot be before the first",
});

@Controller("office/reports")
@AdminOnly()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get("sales-by-week")
  @ReportOf(weekSalesSchema)
  async salesByWeek(@Query({ schema }) query: ReportQuery): Report<WeekSales> {
    return { items: await this.reports.salesByWeek(query) };
  }

  @Get("sales-by-product")
  @ReportOf(productSalesSchema)
  async salesByProduct(@Query({ schema }) query: ReportQuery): Report<ProductSales> {
    return { items: await this.reports.salesByProduct(query) };
  }

  @Get("orders-per-customer")
  @ReportOf(customerOrdersSchema)
  async ordersPerCustomer(@Query({ schema }) query: ReportQuery): Report<CustomerOrders> {
    return { items: await this.reports.ordersPerCustomer(query) };
  }

  @Get("surveys")
  @ReportOf(surveyResultSchema)
  async surveys(@Query({ schema }) query: ReportQuery): Report<SurveyResult> {
    return { items: await this.reports.surveyResults(query) };
  }
}
