import "reflect-metadata";

import { fileURLToPath } from "node:url";
import { constants } from "node:zlib";

import { ConsoleLogger } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import cookieParser from "cookie-parser";
import type { RequestHandler } from "express";

import { AppModule } from "./app.module";
import { ErrorFilter } from "./common/error.filter";
import { jsonBody } from "./common/json-body";
import { ValidationPipe } from "./common/validation";
import type { Database } from "./db/database";
import { DatabaseModule } from "./db/database.module";
import { describeApi } from "./web/openapi";
import { securityHeaders } from "./web/security-headers";
import { serveSites } from "./web/sites";

/** The built command lies in `server/`, beside `admin/` and `app/`. */
const BUILD_ROOT = fileURLToPath(new URL("..", import.meta.url));

const notCached: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

/** The whole server, not yet listening. The database stays the caller's to close. */
export async function createApp(
  database: Database,
  buildRoot = BUILD_ROOT,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [DatabaseModule.of(database)] },
    {
      bodyParser: false,
      abortOnError: false,
      logger: new ConsoleLogger({ logLevels: ["fatal", "error", "warn"], colors: false }),
    },
  );
  app.set("etag", false);
  // The fastest levels, since a sync page is compressed anew for every tablet.
  app.use(
    securityHeaders,
    compression({ level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } }),
  );
  const server = app.getHttpAdapter().getInstance();
  serveSites(server, buildRoot);
  app.use(notCached, cookieParser(), jsonBody);
  app.useGlobalPipes(new ValidationPipe()).useGlobalFilters(new ErrorFilter());

  let description: object | undefined;
  server.get("/openapi.json", (_request, response) =>
    response.json((description ??= describeApi(app))),
  );
  return app.init();
}
