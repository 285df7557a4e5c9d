import { Controller } from "@nestjs/common";
import { territoryInputSchema, territorySchema } from "@sales-crm/domain";

import { RecordsController } from "../common/records.controller";
import { TerritoriesService } from "./territories.service";

@Controller("office/territories")
export class TerritoriesController extends RecordsController({
  item: territorySchema,
  input: territoryInputSchema,
}) {
  constructor(territories: TerritoriesService) {
    super(territories);
  }
}
