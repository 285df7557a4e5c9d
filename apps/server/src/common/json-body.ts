import { limits } from "@sales-crm/domain";
import express, { type RequestHandler } from "express";

import { ApiError } from "./api-error";

const parse = express.json({ limit: limits.jsonBytes });

/** The parser's own messages are replaced, since they quote the body, which may hold a password. */
const refusals: Record<string, () => ApiError> = {
  "entity.parse.failed": () =>
    new ApiError(400, "invalid_request", "The request is not valid JSON"),
  "entity.too.large": () =>
    new ApiError(413, "too_large", `A request can be at most ${limits.jsonBytes / 2 ** 20} MB`),
};

export const jsonBody: RequestHandler = (request, response, next) =>
  parse(request, response, (error?: unknown) =>
    next(refusals[(error as { type: string } | undefined)?.type ?? ""]?.() ?? error),
  );
