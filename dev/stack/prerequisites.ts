import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "../ports";

/** An unmet prerequisite, which a launcher prints as one line. */
export class PrerequisiteError extends Error {}

// The headless shell comes first because it needs much less CPU.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export function checkEmulatorPrerequisites(): void {
  if (!which.sync("firebase", { nothrow: true })) {
    throw new PrerequisiteError(
      "The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14",
    );
  }
  if (!which.sync("java", { nothrow: true })) {
    throw new PrerequisiteError("Java is not on PATH. The Firestore emulator needs Java 17 or newer.");
  }
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new PrerequisiteError(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  return executablePath;
}

export function checkPortIsFree(port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once("error", () =>
      reject(
        new PrerequisiteError(
          `Port ${port} is in use. Stop its process, or shift all ports with TALLYWAY_PORT_OFFSET=10.`,
        ),
      ),
    );
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve()));
  });
}
