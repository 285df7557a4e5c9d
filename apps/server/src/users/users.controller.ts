import { Controller } from "@nestjs/common";
import { officeUserSchema, userInputSchema, userListQuerySchema } from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { UsersService } from "./users.service";

@Controller("office/users")
export class UsersController extends RecordsController({
  item: officeUserSchema,
  input: userInputSchema,
  query: userListQuerySchema,
}) {
  constructor(users: UsersService) {
    super(users);
  }
}
