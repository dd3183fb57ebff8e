import { execFileSync } from "node:child_process";
import { EXPO_ENVIRONMENT } from "@berapa/dev/expo-environment";

/** Runs an installed Expo command with `--json` in `workspaceDirectory` and parses its output. */
export function runJsonCommand(workspaceDirectory: string, command: string): unknown {
  const output = execFileSync("npx", ["--no", "--", ...command.split(" "), "--json"], {
    cwd: workspaceDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: "utf8",
  });
  return JSON.parse(output);
}
