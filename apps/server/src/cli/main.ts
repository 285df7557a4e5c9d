import { Command } from "commander";

import { CommandError } from "../common/command-error";
import { withoutQuery } from "../db/failures";
import { VERSION } from "../version";
import { backup, restore } from "./backup";
import { demo } from "./demo";
import { resetAdminPassword } from "./reset-password";
import { start } from "./start";

const SETTINGS_HELP = `
Settings, from the environment:
  PORT            3000; 0 takes any free port
  HOST            127.0.0.1; 0.0.0.0 lets other machines in
  DATA_DIR        ./data (./demo-data for the demo)
  DATABASE_URL    a PostgreSQL database to use instead of the embedded one
  ADMIN_EMAIL     admin@example.com; first start only
  ADMIN_PASSWORD  first start only; generated and shown once if unset`;

const program = new Command("sales-crm")
  .description("The Sales CRM server: its API, the admin panel and the tablet app's browser build")
  .version(VERSION)
  .showHelpAfterError("Run sales-crm --help for the commands.")
  .addHelpText("after", SETTINGS_HELP);

program.command("start").description("serve your company").action(start);
program
  .command("demo")
  .description("serve a sample company, from a data folder of its own")
  .action(demo);
program
  .command("backup")
  .description("save the whole company, pictures included; the server may be running")
  .argument("<file>", "a new file, such as company.backup")
  .action(backup);
program
  .command("restore")
  .description("load a backup into DATA_DIR or DATABASE_URL")
  .argument("<file>", "a file made by backup")
  .option("--replace", "overwrite the company that is there")
  .action(restore);
program
  .command("reset-password")
  .description("give an administrator a new password")
  .argument("<email>", "the administrator's email")
  .action(resetAdminPassword);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof CommandError ? error.message : withoutQuery(error));
  process.exit(1);
}
