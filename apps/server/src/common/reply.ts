import { HttpCode, type NestInterceptor, UseInterceptors, applyDecorators } from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import { map } from "rxjs";
import { z } from "zod";

/**
 * Declares what a route answers. The handler's result is encoded by `schema`, which turns money
 * into text and drops every column that the schema does not name, and the schema goes into OpenAPI.
 */
export function Reply(schema: z.ZodType, status = 200): MethodDecorator {
  const encoder: NestInterceptor = {
    intercept: (_context, next) => next.handle().pipe(map((result) => z.encode(schema, result))),
  };
  return applyDecorators(
    HttpCode(status),
    UseInterceptors(encoder),
    ApiResponse({ status, standardSchema: schema }),
  );
}
