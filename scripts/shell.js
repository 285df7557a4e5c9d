import { spawn } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Keeps every tool off the network and from asking questions. */
const quietTools = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  NEXT_TELEMETRY_DISABLED: "1",
  SCARF_ANALYTICS: "false",
};

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Runs a command with its output on ours. If it fails, we end with its exit code. */
export function run(command, args, env = {}) {
  const child = spawn(command, args, {
    cwd: root,
    stdio: "inherit",
    env: { ...process.env, ...quietTools, ...env },
    // On Windows, npm and npx are batch files.
    shell: process.platform === "win32" && command.startsWith("np"),
  });
  const forward = (signal) => child.kill(signal);
  process.on("SIGINT", forward).on("SIGTERM", forward);
  return new Promise((resolve, reject) => {
    child.on("error", reject).on("exit", (code) => {
      process.off("SIGINT", forward).off("SIGTERM", forward);
      if (code === 0) resolve();
      else process.exit(code ?? 1);
    });
  });
}
