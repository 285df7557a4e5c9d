import { z } from "zod";

import { passwordField, userSchema } from "../records/user";
import { requiredText } from "./fields";

export const PRODUCT_NAME = "sales-crm";
export const API_VERSION = 1;

export const healthSchema = z.object({ product: z.literal(PRODUCT_NAME), apiVersion: z.int() });

const typedPassword = z.string("Password is required").min(1, "Password is required").max(1024);

export const credentialsSchema = z.object({
  email: requiredText("Email", 254).toLowerCase(),
  password: typedPassword,
});
export type Credentials = z.output<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: passwordField,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;
