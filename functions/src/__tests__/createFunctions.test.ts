import { afterEach, expect, it, vi } from "vitest";
import { createFunctions } from "../createFunctions";

afterEach(() => vi.unstubAllEnvs());

it.each(["TALLYWAY_FUNCTIONS_BASE_URL", "TALLYWAY_SIGNING_SECRET"])("does not start without %s", (name) => {
  vi.stubEnv("FUNCTION_TARGET", "api");
  vi.stubEnv("TALLYWAY_FUNCTIONS_BASE_URL", "https://functions.example.test");
  vi.stubEnv("TALLYWAY_SIGNING_SECRET", "s".repeat(32));
  vi.stubEnv(name, "");
  expect(() => createFunctions({})).toThrow(`${name} is missing or invalid`);
});
