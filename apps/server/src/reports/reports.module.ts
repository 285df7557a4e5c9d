import { Module } from "@nestjs/common";

import { ReportsController } from "./reports.controller";
import { ReportsService } from "./reports.service";
import { SummaryUpkeep } from "./summary-upkeep";

@Module({ controllers: [ReportsController], providers: [ReportsService, SummaryUpkeep] })
export class ReportsModule {}
