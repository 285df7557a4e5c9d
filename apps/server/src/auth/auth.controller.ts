import { Body, Controller, Get, HttpCode, Post, Res } from "@nestjs/common";
import {
  type Credentials,
  type PasswordChange,
  type Session,
  type User,
  credentialsSchema,
  passwordChangeSchema,
  sessionSchema,
  userSchema,
} from "@sales-crm/domain";
import type { Response } from "express";

import { type Caller, CurrentUser, Public } from "../common/access";
import { Reply } from "../common/reply";
import { asUser } from "../users/as-user";
import { adminsOnly } from "./auth.guard";
import { AuthService } from "./auth.service";
import { SESSION_COOKIE, cookieOptions } from "./session-cookie";
import { SESSION_MS, SessionsService } from "./sessions.service";

@Controller("auth")
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Post("login")
  @Reply(sessionSchema)
  async signInTablet(
    @Body({ schema: credentialsSchema }) credentials: Credentials,
  ): Promise<Session> {
    const user = await this.auth.identify(credentials);
    return { token: await this.sessions.start(user.id, "tablet"), user: asUser(user) };
  }

  @Public()
  @Post("session")
  @Reply(sessionSchema.pick({ user: true }))
  async signInPanel(
    @Body({ schema: credentialsSchema }) credentials: Credentials,
    @Res({ passthrough: true }) response: Response,
  ): Promise<{ user: User }> {
    const user = await this.auth.identify(credentials);
    if (user.role !== "admin") throw adminsOnly();
    const token = await this.sessions.start(user.id, "panel");
    response.cookie(SESSION_COOKIE, token, {
      ...cookieOptions(response.req),
      maxAge: SESSION_MS.panel,
    });
    return { user: asUser(user) };
  }

  @Get("me")
  @Reply(userSchema)
  me(@CurrentUser() caller: Caller): User {
    return asUser(caller);
  }

  @Post("logout")
  @HttpCode(204)
  async signOut(
    @CurrentUser() caller: Caller,
    @Res({ passthrough: true }) response: Response,
  ): Promise<void> {
    await this.sessions.end(caller);
    // One browser may run the tablet app beside the panel, and leave only the app.
    if (caller.client === "panel")
      response.clearCookie(SESSION_COOKIE, cookieOptions(response.req));
  }

  @Post("password")
  @HttpCode(204)
  changePassword(
    @CurrentUser() caller: Caller,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
  ): Promise<void> {
    return this.auth.changePassword(caller, change);
  }
}
