import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from "firebase/firestore/lite";
import { getPorts, LOOPBACK_HOST } from "../../dev/ports";
import { TEST_PORT_OFFSET } from "../../dev/stack/environment";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";
import { chooseFiles, drawTextImage } from "./support/proofActions";
import { signIn } from "./support/signIn";

const getComposer = (page) => page.getByRole("textbox", { name: "Message" });
const getSendButton = (page) => page.getByRole("button", { name: "Send", exact: true });
const getMessageList = (page) => page.getByRole("log", { name: "Messages" });

/** Writes a valid message as `user` through the security rules, without the app. */
async function writeMessageDirectly(user, channelId, id) {
  setLogLevel("silent");
  const app = initializeApp({ projectId: "demo-tallyway" }, id);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts(TEST_PORT_OFFSET).firestore, {
    mockUserToken: { sub: user.id },
  });
  await setDoc(doc(firestore, "chats", channelId, "messages", id), {
    id,
    user_id: user.id,
    author_name: user.display_name,
    author_role: user.role,
    text: "Direct message",
    remote_key: null,
    sent_at: serverTimestamp(),
    readBy: [],
  }).finally(() => deleteApp(app));
}

test("acceptance 10: with the chat flag off there is no Chat action and the server refuses", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany({ flags: { chat: false, photos: false } });
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({ driverId: driver.id });
  const page = await openApp(driver, { path: `/transports/${transport.id}` });
  const chatButton = page.getByRole("button", { name: /^Chat/ });

  await expect(page.getByRole("button", { name: "Full map" })).toBeVisible();
  await expect(chatButton).toBeHidden();
  await expect(writeMessageDirectly(driver, transport.id, "refused")).rejects.toMatchObject({
    code: "permission-denied",
  });
  await expect(
    server.callAs(driver.id, "markMessagesRead", { channel_id: transport.id }),
  ).rejects.toMatchObject({ code: "permission-denied" });
  expect(await server.listDocuments(`chats/${transport.id}/messages`)).toEqual([]);

  await server.setLicenceFlags(company.principal.id, { chat: true });
  await chatButton.click();
  await writeMessageDirectly(driver, transport.id, "accepted");
  await expect(getMessageList(page)).toContainText("Direct message");
  await expect(page.getByRole("button", { name: "Choose a photo" })).toBeHidden();

  const stakeholderPage = await openApp(await company.createUser("stakeholder"), { path: "/chats" });
  await stakeholderPage.getByRole("button", { name: `${transport.reference}, 1 unread message` }).click();
  await getComposer(stakeholderPage).fill("Dock 3 is free");
  await getSendButton(stakeholderPage).click();
  await expect(getMessageList(page)).toContainText("Dock 3 is free");
  await stakeholderPage.getByRole("button", { name: "Back" }).click();
  await expect(stakeholderPage.getByRole("tab", { name: "Chats", exact: true })).toBeVisible();
  await server.setLicenceFlags(company.principal.id, { chat: false });
  await expect(stakeholderPage.getByRole("tab", { name: "Chats" })).toBeHidden();
  await expect(stakeholderPage.getByRole("button", { name: transport.reference })).toBeHidden();
});

test("a driver and a dispatcher chat through a lost response, an outage and an expired session", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const [driver, dispatcher] = await Promise.all([
    company.createUser("driver"),
    company.createUser("dispatcher"),
  ]);
  const { transport } = await company.createTransport({ driverId: driver.id });
  const listMessages = (filters) => server.listDocuments(`chats/${transport.id}/messages`, filters);
  const author = {
    user_id: dispatcher.id,
    author_name: dispatcher.display_name,
    author_role: dispatcher.role,
  };
  await server.writeDocuments({
    [`chats/${transport.id}/messages`]: Array.from({ length: 34 }, (_, index) => ({
      ...author,
      id: `old-${index}`,
      text: `Old message ${index}.`,
      remote_key: null,
      sent_at: new Date(Date.now() - (60 - index) * 60_000),
      readBy: [driver.id],
      is_counted: true,
    })),
  });
  await addChatMessage(server.context, `support_${driver.id}`, { ...author, text: "Call the office" });
  const [driverPage, dispatcherPage] = await Promise.all([
    openApp(driver, { path: `/chats/${transport.id}` }),
    openApp(dispatcher, { path: "/chats", viewport: DESKTOP_VIEWPORT }),
  ]);

  await test.step("a retry after a lost response stores one message", async () => {
    await expect(driverPage.getByText(`the staff of ${company.principal.name}`)).toBeVisible();
    await driverPage.route(/documents:commit/, async (route) => {
      await route.fetch();
      await route.abort();
    });
    await getComposer(driverPage).fill("Gate <b>4</b> is closed");
    await getSendButton(driverPage).click();
    await expect(dispatcherPage.getByText(`New message: ${transport.reference}`)).toBeVisible();
    await expect(driverPage.getByRole("alert")).toContainText("Your message was not sent");
    await expect(getComposer(driverPage)).toHaveValue("Gate <b>4</b> is closed");
    await driverPage.unrouteAll();
    await getSendButton(driverPage).click();
    await expect(getComposer(driverPage)).toHaveValue("");
    expect(await listMessages({ user_id: driver.id })).toMatchObject([
      { text: "Gate <b>4</b> is closed", readBy: [] },
    ]);
  });

  await test.step("the dispatcher reads it and replies with a photo", async () => {
    await expect(dispatcherPage.getByRole("tab", { name: "Chats, 1 unread message" })).toBeVisible();
    await dispatcherPage.getByRole("button", { name: `${transport.reference}, 1 unread message` }).click();
    await expect(getMessageList(dispatcherPage)).toContainText("Gate <b>4</b> is closed");
    await expect(getMessageList(driverPage).getByText("Read", { exact: true })).toBeVisible();
    await chooseFiles(dispatcherPage, "Choose a photo", [await drawTextImage(dispatcherPage, ["Gate 2"])]);
    await expect(getSendButton(dispatcherPage)).toBeEnabled();
    await getComposer(dispatcherPage).fill("Use gate 2");
    await getComposer(dispatcherPage).press("Enter");
    await expect(getMessageList(driverPage)).toContainText("Use gate 2");
    await expect(getMessageList(driverPage).locator("img")).toHaveJSProperty("naturalWidth", 800);
    await expect.poll(() => listMessages({ text: "Use gate 2" })).toMatchObject([{ readBy: [driver.id] }]);
  });

  await test.step("scrolling loads older messages", async () => {
    await expect(getMessageList(driverPage)).not.toContainText("Old message 0.");
    const scrollToOldest = (list) => {
      list.scrollTop = list.scrollHeight;
      return list.textContent;
    };
    await expect.poll(() => getMessageList(driverPage).evaluate(scrollToOldest)).toContain("Old message 0.");
  });

  await test.step("the draft survives an outage and an expired session", async () => {
    await getComposer(driverPage).fill("On my way");
    await driverPage.context().setOffline(true);
    await expect(driverPage.getByText("You can write again when you are connected")).toBeVisible();
    await expect(getComposer(driverPage)).not.toBeEditable();
    await expect(getSendButton(driverPage)).toBeDisabled();
    await driverPage.context().setOffline(false);

    await server.context.auth.updateUser(driver.id, { disabled: true });
    await driverPage.reload();
    await expect(driverPage.getByText("Your session has expired")).toBeVisible();
    await server.context.auth.updateUser(driver.id, { disabled: false });
    await signIn(driverPage, driver);
    await expect(getComposer(driverPage)).toHaveValue("On my way");
  });

  await test.step("Contact dispatch opens the private thread", async () => {
    await driverPage.getByRole("button", { name: "Back" }).click();
    await expect(driverPage.getByRole("tab", { name: "Chats, 1 unread message" })).toBeVisible();
    await driverPage.getByRole("tab", { name: "Settings" }).click();
    await driverPage.getByRole("button", { name: "Help" }).click();
    await driverPage.getByRole("button", { name: "Contact dispatch" }).click();
    await expect(driverPage.getByText("Visible only to you and the dispatchers")).toBeVisible();
    await expect(getMessageList(driverPage)).toContainText("Call the office");
  });
});
