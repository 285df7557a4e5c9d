import { Controller } from "@nestjs/common";
import {
  customerInputSchema,
  officeCustomerSchema,
  territoryListQuerySchema,
} from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { CustomersService } from "./customers.service";

@Controller("office/customers")
export class CustomersController extends RecordsController({
  item: officeCustomerSchema,
  input: customerInputSchema,
  query: territoryListQuerySchema,
}) {
  constructor(customers: CustomersService) {
    super(customers);
  }
}
