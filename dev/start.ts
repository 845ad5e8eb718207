import { findDocument } from "@tallyway/functions/store/collections";
import { createWebhookEndpoint } from "@tallyway/functions/webhooks/webhookEndpoints";
import { sendSampleOrder } from "./mockTms/sendSampleOrder";
import { startMockTms } from "./mockTms/startMockTms";
import { getFunctionsBaseUrl, getPorts, LOOPBACK_HOST } from "./ports";
import accounts from "./seed/accounts.json" with { type: "json" };
import { seedCompanies } from "./seed/seedCompanies";
import { seedLinks } from "./seed/seedLinks";
import { seedWorkingDay } from "./seed/seedWorkingDay";
import { startMetro } from "./stack/devApp";
import { createEmulatorContext } from "./stack/emulatorContext";
import { startEmulators } from "./stack/emulators";
import { checkEmulatorPrerequisites, PrerequisiteError } from "./stack/prerequisites";
import { startServices } from "./stack/startServices";

const portOffset = Number(process.env.TALLYWAY_PORT_OFFSET ?? 0);
const lanHost = process.env.TALLYWAY_LAN_HOST || undefined;
const ports = getPorts(portOffset);
const apiBaseUrl = `${getFunctionsBaseUrl(LOOPBACK_HOST, ports)}/api`;
const linkBaseUrl = `${getFunctionsBaseUrl(lanHost ?? LOOPBACK_HOST, ports)}/link`;
const tmsUrl = `http://${LOOPBACK_HOST}:${ports.tms}`;

async function seedEmptyDatabase(): Promise<void> {
  const context = createEmulatorContext(ports);
  if (await findDocument(context, "carriers", accounts.carrier_id)) return;
  console.log("Seeding a working day...");
  await seedCompanies(context);
  await seedWorkingDay(context);
  await seedLinks(context);
  await createWebhookEndpoint(context, accounts.principal_id, { url: `${tmsUrl}/webhook` });
}

function printAddresses(): void {
  console.log(`
Tallyway is running. Ctrl-C stops it and keeps the data; delete .local/dev to start afresh.

  App          http://${lanHost ?? LOOPBACK_HOST}:${ports.web}${lanHost ? ` (Expo Go: exp://${lanHost}:${ports.web})` : ""}
  Driver link  ${linkBaseUrl}/driver/${accounts.driver_link_token} (as text: npm run gateway)
  Tracking     ${linkBaseUrl}/tracking/${accounts.tracking_link_token}
  Mock TMS     ${tmsUrl}
  API          ${apiBaseUrl}/v1
  API key      ${accounts.api_key}
  Invite code  ${accounts.invite_code} (drivers, dispatchers)
  Access code  ${accounts.access_code} (stakeholders)
  Server log   .local/dev/emulators.log
`);
  console.table(accounts.users, ["role", "email", "password", "company_name"]);
}

async function runDevStack(): Promise<void> {
  const stopSignal = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, resolve);
  });
  checkEmulatorPrerequisites();
  console.log("Starting the emulators, the mock TMS and the app...");
  const stopServices = await startServices([
    startEmulators({ runName: "dev", ports, lanHost, hasFunctions: true, isInteractive: true }),
    startMockTms(ports.tms, () => sendSampleOrder(apiBaseUrl)),
    startMetro(portOffset, lanHost),
  ]);
  try {
    await seedEmptyDatabase();
    printAddresses();
    await stopSignal;
    console.log("Saving the data...");
  } finally {
    await stopServices();
  }
}

try {
  await runDevStack();
  process.exit(0);
} catch (error) {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
}
