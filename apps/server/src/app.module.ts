import { Module } from "@nestjs/common";

import { AuthModule } from "./auth/auth.module";
import { CallsModule } from "./calls/calls.module";
import { CustomersModule } from "./customers/customers.module";
import { DemoModule } from "./demo/demo.module";
import { ExportsModule } from "./exports/exports.module";
import { HealthModule } from "./health/health.module";
import { ImportsModule } from "./imports/imports.module";
import { JourneysModule } from "./journeys/journeys.module";
import { OrdersModule } from "./orders/orders.module";
import { PicturesModule } from "./pictures/pictures.module";
import { ProductsModule } from "./products/products.module";
import { ProfilesModule } from "./profiles/profiles.module";
import { ReportsModule } from "./reports/reports.module";
import { SettingsModule } from "./settings/settings.module";
import { SurveysModule } from "./surveys/surveys.module";
import { SyncModule } from "./sync/sync.module";
import { TerritoriesModule } from "./territories/territories.module";
import { UsersModule } from "./users/users.module";

@Module({
  imports: [
    AuthModule,
    CallsModule,
    CustomersModule,
    DemoModule,
    ExportsModule,
    HealthModule,
    ImportsModule,
    JourneysModule,
    OrdersModule,
    PicturesModule,
    ProductsModule,
    ProfilesModule,
    ReportsModule,
    SettingsModule,
    SurveysModule,
    SyncModule,
    TerritoriesModule,
    UsersModule,
  ],
})
export class AppModule {}
