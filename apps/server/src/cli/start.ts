import { generatePassword } from "../auth/passwords";
import { createFirstAdmin } from "../users/administrators";
import { readEnvironment } from "./environment";
import { serve } from "./serve";

export function start(): Promise<void> {
  const environment = readEnvironment();
  const { ADMIN_EMAIL, ADMIN_PASSWORD } = environment;
  return serve(environment, async (_app, database) => {
    const password = ADMIN_PASSWORD ?? generatePassword();
    if (!(await createFirstAdmin(database, ADMIN_EMAIL, password))) return [];
    const shown = ADMIN_PASSWORD ? "as in ADMIN_PASSWORD" : `${password}  (shown only this once)`;
    return [
      "",
      "Sign in to the admin panel with:",
      `  Email        ${ADMIN_EMAIL}`,
      `  Password     ${shown}`,
    ];
  });
}
