import type { CookieOptions, Request } from "express";

export const SESSION_COOKIE = "sales_crm_session";

/** A forged `X-Forwarded-Proto` can only make the forger's own cookie stricter. */
export const cookieOptions = (request: Request): CookieOptions => ({
  httpOnly: true,
  sameSite: "strict",
  secure: request.get("x-forwarded-proto")?.startsWith("https") ?? false,
});
