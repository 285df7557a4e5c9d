import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { PRODUCT_NAME } from "@sales-crm/domain";
import type { Request } from "express";

import { ACCESS, type Access, type CallerRequest } from "../common/access";
import { ApiError } from "../common/api-error";
import { SESSION_COOKIE } from "./session-cookie";
import { SessionsService } from "./sessions.service";

export const adminsOnly = (): ApiError =>
  new ApiError(403, "forbidden", "Only head office administrators can do this");

function tokenOf(request: Request): string | undefined {
  const authorization = request.get("authorization") ?? "";
  if (/^bearer /i.test(authorization)) return authorization.slice("bearer ".length);

  const cookie: unknown = request.cookies[SESSION_COOKIE];
  if (typeof cookie !== "string") return undefined;
  // Another site can make a browser send the cookie, but cannot add a header to the request.
  const reads = request.method === "GET" || request.method === "HEAD";
  if (!reads && request.get("x-requested-with") !== PRODUCT_NAME) {
    const header = `X-Requested-With: ${PRODUCT_NAME}`;
    throw new ApiError(403, "forbidden", `A change made with the panel's cookie needs ${header}`);
  }
  return cookie;
}

/** Stands before every route, so that a new one is closed until it says otherwise. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, targets);
    if (access === "public") return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = tokenOf(request);
    const caller = token && (await this.sessions.callerOf(token));
    if (!caller) throw new ApiError(401, "unauthenticated", "Sign in to go on");
    if (access === "admin" && caller.role !== "admin") throw adminsOnly();
    request.caller = caller;
    return true;
  }
}
