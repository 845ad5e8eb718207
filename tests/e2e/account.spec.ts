import { json } from "node:stream/consumers";
import { approveUser } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, test, waitForServiceWorker } from "./support/fixtures";
import { signIn } from "./support/signIn";
import { TEST_PASSWORD } from "./support/testCompany";
import { getButton } from "./support/transportActions";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

test("acceptance 1: a registered driver waits until a dispatcher approves them", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { carrier, createUser, createTransport } = await createCompany();
  const email = `applicant@${carrier.id}.test`;
  const [page, dispatcherPage] = await Promise.all([
    openApp(null, { path: "/register?code=OUTDATED" }),
    openApp(await createUser("dispatcher"), { viewport: DESKTOP_VIEWPORT }),
  ]);

  await expect(getField(page, "Invite code")).toHaveValue("OUTDATED");
  await getButton(page, "Register").click();
  await expect(page.getByRole("alert")).toHaveText([/Fill in/, /e-mail address/, /at least 8/]);
  await getField(page, "Name").fill("New Driver");
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(TEST_PASSWORD);
  await getButton(page, "Register").click();
  await expect(page.getByRole("alert")).toContainText("This invite code isn't valid");
  await expect(getField(page, "Name")).toHaveValue("New Driver");
  expect(await server.listDocuments("users", { email })).toEqual([]);

  // The account now exists without a profile, so the current invite link resumes the registration.
  await page.goto(`/register?code=${carrier.invite_code}`);
  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await getField(page, "Name").fill("New Driver");
  await getButton(page, "Register").click();
  await expect(page.getByRole("heading", { name: "Waiting for approval" })).toBeVisible();
  const [profile] = await server.listDocuments("users", { email });
  expect(profile).toMatchObject({
    status: "pending",
    role: "driver",
    display_name: "New Driver",
    carrier_id: carrier.id,
    device_id: expect.stringMatching(/^[0-9a-f-]{36}$/),
  });

  await approveUser(dispatcherPage, "New Driver");
  await expect(
    page.getByText("No transports yet. Scan a transport document or wait for an assignment."),
  ).toBeVisible();
  expect(await server.readDocument(`users/${profile.id}`)).toEqual({ ...profile, status: "active" });

  await server.writeDocuments({ users: [{ ...profile, status: "blocked" }] });
  await expect(page.getByRole("heading", { name: "Account blocked" })).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await server.writeDocuments({ users: [{ ...profile, status: "active" }] });
  await createTransport({ driverId: profile.id });
  await expect(getButton(page, "Accept")).toBeVisible();
});

test("a visitor gets inline sign-in errors, resets the password and reads Help offline", async ({
  createCompany,
  openApp,
}) => {
  const { email } = await (await createCompany()).createUser("driver");
  const page = await openApp(null);

  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill("wrong-password");
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("The e-mail address or password is wrong.");

  await getButton(page, "Forgot your password?").click();
  await expect(page).toHaveTitle("Reset your password · Tallyway");
  await getField(page, "E-mail").fill(email);
  const resetResponse = page.waitForResponse((response) => response.url().includes("sendOobCode"));
  await getButton(page, "Send reset link").click();
  expect(await (await resetResponse).json()).toMatchObject({ email });
  await expect(page.getByText("the link is on its way")).toBeVisible();
  await getButton(page, "Back to sign-in").click();

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("Tallyway can't be reached");

  await page.goto("/help?topic=on_time");
  await expect(page.getByText("The share of stops reached by the end of their time window")).toBeVisible();
  await getField(page, "Search help").fill("SÍGNER full");
  await expect(page.getByText("2 to 80 characters")).toBeVisible();
  await expect(page.getByText("The share of stops")).toBeHidden();
  await getButton(page, "Back").click();

  await page.context().setOffline(false);
  await signIn(page, { email });
  await expect(page).toHaveTitle("Transports · Tallyway");
});

test("a driver changes settings, signs out with an unsent report, exports and deletes their data", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({ driverId: driver.id });
  const page = await openApp(driver, { path: "/settings" });

  await page.getByRole("button", { name: driver.email }).click();
  await getField(page, "Name").fill("Renamed Driver");
  await getField(page, "Phone (optional)").fill("+32 3 000 00 00");
  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("button", { name: "Renamed Driver" })).toBeVisible();

  await page.getByRole("tab", { name: "Transports" }).click();
  await expect(getButton(page, "Accept")).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, "Accept").click();
  await expect(page.getByText("1 report queued")).toBeVisible();
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog", { name: "1 report has not been sent" }), "Sign out").click();
  await expect(page).toHaveURL("/sign-in");
  await expect(page.getByText("Your session has expired")).toBeHidden();
  await page.context().setOffline(false);
  await signIn(page, driver);
  await expect(page).toHaveURL("/transports");
  await expect
    .poll(() => server.readDocument(`transports/${transport.id}`))
    .toMatchObject({ status: "accepted" });

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Theme" }).click();
  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect.poll(() => server.readDocument(`users/${driver.id}`)).toMatchObject({ language: "de" });
  await page.reload();
  await page.getByRole("button", { name: "Datenschutz" }).click();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Meine Daten exportieren" }).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    profile: [{ display_name: "Renamed Driver", phone: "+32 3 000 00 00" }],
    events: [{ type: "accepted" }],
  });

  await page.getByRole("button", { name: "Mein Konto löschen" }).click();
  await getField(page, "Passwort").fill(TEST_PASSWORD);
  await getButton(page, "Konto löschen").click();
  await expect(getButton(page, "Anmelden")).toBeVisible();
  expect(await server.readDocument(`users/${driver.id}`)).toBeUndefined();
  expect(await server.listDocuments("events", { user_id: driver.id })).toHaveLength(1);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(driver.id);
});
