import { TEST_PASSWORD } from "./testCompany";

/** Signs in through the form of the open sign-in screen, in any language. */
export async function signIn(page, { email }) {
  const passwordField = page.locator('input[autocomplete="current-password"]:visible');
  await page.locator('input[type="email"]:visible').fill(email);
  await passwordField.fill(TEST_PASSWORD);
  await passwordField.press("Enter");
  await passwordField.waitFor({ state: "detached" });
}
