import { Module } from "@nestjs/common";

import { IntakeController } from "./intake.controller";
import { IntakeService } from "./intake.service";
import { OfficeOrdersController } from "./office-orders.controller";
import { OfficeOrdersService } from "./office-orders.service";

@Module({
  controllers: [IntakeController, OfficeOrdersController],
  providers: [IntakeService, OfficeOrdersService],
})
export class OrdersModule {}
