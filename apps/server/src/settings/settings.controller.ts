import { Body, Controller, Get, Patch } from "@nestjs/common";
import { type Settings, patchOf, settingsInputSchema, settingsSchema } from "@sales-crm/domain";

import { AdminOnly } from "../common/access";
import { Reply } from "../common/reply";
import { SettingsService } from "./settings.service";

@AdminOnly()
@Controller("office/settings")
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  @Reply(settingsSchema)
  get(): Promise<Settings> {
    return this.settings.get();
  }

  @Patch()
  @Reply(settingsSchema)
  update(
    @Body({ schema: patchOf(settingsInputSchema) }) patch: Partial<Settings>,
  ): Promise<Settings> {
    return this.settings.update(patch);
  }
}
