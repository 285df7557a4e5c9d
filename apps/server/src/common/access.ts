import { SetMetadata, applyDecorators, createParamDecorator } from "@nestjs/common";
import { ApiSecurity } from "@nestjs/swagger";
import type { Request } from "express";

import type { sessions, users } from "../db/schema";

export const ACCESS = "access";
export type Access = "public" | "admin";

/** Every other route needs a signed-in user. */
export const Public = (): MethodDecorator & ClassDecorator =>
  applyDecorators(SetMetadata(ACCESS, "public"), ApiSecurity({}));

export const AdminOnly = (): MethodDecorator & ClassDecorator => SetMetadata(ACCESS, "admin");

/** The signed-in user, and the session that they came by. */
export type Caller = Pick<
  typeof users.$inferSelect,
  | "id"
  | "email"
  | "name"
  | "role"
  | "disabled"
  | "territoryId"
  | "pastTerritoryIds"
  | "territoryMoves"
> &
  Pick<typeof sessions.$inferSelect, "tokenHash" | "client">;

export interface CallerRequest extends Request {
  caller: Caller;
}

export const CurrentUser = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest<CallerRequest>().caller,
);
