import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from "@nestjs/common";
import type { ErrorReply } from "@sales-crm/domain";
import type { Request, Response } from "express";

import { isUnavailable, withoutQuery } from "../db/failures";
import { ApiError } from "./api-error";

/** Nest, Express and their middleware all put an HTTP status on the errors that they raise. */
function asApiError(error: unknown, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  if (isUnavailable(error)) {
    return new ApiError(
      503,
      "unavailable",
      "The server cannot use its database just now. Try again soon.",
    );
  }
  const { status = 500, message = "" } = error as { status?: number; message?: string };
  if (status === 404) {
    return new ApiError(404, "not_found", `There is nothing at ${request.method} ${request.path}`);
  }
  if (status < 500)
    return new ApiError(status, status === 413 ? "too_large" : "invalid_request", message);
  return new ApiError(500, "internal", "Something went wrong on the server. Try again soon.");
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger("Request");

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = asApiError(error, request);
    if (status >= 500) {
      const cause = withoutQuery(error) as Error;
      this.logger.error(
        `${request.method} ${request.path}: ${status === 500 ? cause.stack : cause}`,
      );
    }
    // A download that breaks off must not look complete.
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message, details } } satisfies ErrorReply);
  }
}
