import { Module } from "@nestjs/common";

import { CustomerUploadsController } from "./customer-uploads.controller";
import { CustomerUploadsService } from "./customer-uploads.service";
import { CustomersController } from "./customers.controller";
import { CustomersService } from "./customers.service";

@Module({
  controllers: [CustomerUploadsController, CustomersController],
  providers: [CustomerUploadsService, CustomersService],
})
export class CustomersModule {}
