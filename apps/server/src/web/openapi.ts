import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from "@nestjs/swagger";
import { errorReplySchema } from "@sales-crm/domain";
import { z } from "zod";

import { VERSION } from "../version";

/** A schema's input side is what travels, in both directions: money as text. */
const onTheWire = (schema: unknown) => ({
  schema: z.toJSONSchema(schema as z.ZodType, { io: "input", target: "openapi-3.0" }),
});

export function describeApi(app: INestApplication): OpenAPIObject {
  const head = new DocumentBuilder()
    .setTitle("Sales CRM")
    .setVersion(VERSION)
    .addBearerAuth({ type: "http", bearerFormat: "opaque" })
    .addSecurityRequirements("bearer")
    .addGlobalResponse({
      status: "default",
      description: "A refusal",
      standardSchema: errorReplySchema,
    })
    .build();
  return SwaggerModule.createDocument(app, head, { standardSchemaConverter: onTheWire });
}
