import { expectAccessiblePage } from "./support/accessibility";
import { approveUser } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test } from "./support/fixtures";

test("a dispatcher approves, blocks and restores users and replaces the invite code", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const dispatcher = await company.createUser("dispatcher");
  await (await createCompany()).createUser("driver", { display_name: "Foreign Driver", status: "pending" });
  const page = await openApp(dispatcher, { viewport: DESKTOP_VIEWPORT });
  const readInviteCode = async () =>
    (await server.readDocument(`carriers/${company.carrier.id}`)).invite_code;

  for (const [name, viewport] of [
    ["Desktop Driver", DESKTOP_VIEWPORT],
    ["Phone Driver", PHONE_VIEWPORT],
  ]) {
    await page.setViewportSize(viewport);
    const driver = await company.createUser("driver", {
      display_name: name,
      status: "pending",
      phone: "+32 3 555 01 01",
    });
    const readStatus = async () => (await server.readDocument(`users/${driver.id}`)).status;
    await approveUser(page, name);
    await expect(page.getByText("Foreign Driver")).toHaveCount(0);

    await page.getByRole("button", { name: `Block ${name}` }).click();
    await page.getByRole("button", { name: "Block", exact: true }).click();
    await expect.poll(readStatus).toBe("blocked");
    await page.getByRole("button", { name: `Restore ${name}` }).click();
    await expect(page.getByRole("button", { name: `Call ${name}` })).toBeVisible();
    expect(await readStatus()).toBe("active");
  }

  const ownRow = page.getByRole("group", { name: dispatcher.display_name });
  await expect(ownRow).toContainText("The last dispatcher can't be blocked.");
  await expect(ownRow.getByRole("button")).toHaveCount(0);

  const inviteCode = page.getByRole("group", { name: "Invite code" });
  await page.getByRole("button", { name: "Invite people" }).click();
  await expect(inviteCode).toContainText(company.carrier.invite_code);
  await page.getByRole("button", { name: "Replace the code" }).click();
  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await expect(inviteCode).not.toContainText(company.carrier.invite_code);
  await expect(page.getByText(`/register?code=${await readInviteCode()}`)).toBeVisible();
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Message Phone Driver" }).click();
  await expect(page).toHaveURL(/support_driver/);
});
