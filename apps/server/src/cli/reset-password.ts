import { generatePassword } from "../auth/passwords";
import { resetPassword } from "../users/administrators";
import { readEnvironment } from "./environment";
import { askHolder } from "./holder";
import { expectCompany, withDatabase } from "./open-database";

export async function resetAdminPassword(typedEmail: string): Promise<void> {
  const place = readEnvironment();
  expectCompany(place);
  const email = typedEmail.trim().toLowerCase();
  const password = generatePassword();
  const done = !place.DATABASE_URL && (await askHolder(place.DATA_DIR, { email, password }));
  if (!done) await withDatabase(place, (database) => resetPassword(database, email, password));
  console.log(`The new password of ${email} is ${password}`);
}
