import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import type { ServerContext } from "@tallyway/functions/context";
import { requireDocument } from "@tallyway/functions/store/collections";
import { BASIC_PRINCIPAL, FULL_PRINCIPAL, MAIN_CARRIER, OTHER_CARRIER } from "./seedCompanies";
import { seedPositions } from "./seedPositions";
import { seedTransport, type SampleTransport } from "./seedTransport";
import { SITES } from "./sites";

const { antwerp, cologne, duisburg, eindhoven, ghent, liege, lille, rotterdam, venlo } = SITES;

export const TILE_ORDER = {
  principal: FULL_PRINCIPAL,
  carrierId: MAIN_CARRIER.id,
  goods: ["Floor tiles 60×60", "Tile adhesive"],
};
const BEVERAGE_ORDER = {
  principal: BASIC_PRINCIPAL,
  carrierId: MAIN_CARRIER.id,
  goods: ["Mineral water", "Apple juice"],
};
const RUNNING = { answer: "accepted", finishedStopCount: 1 } as const;
const COMPLETED = { answer: "accepted", finishedStopCount: 2 } as const;

const CURRENT_TRANSPORTS: SampleTransport[] = [
  {
    ...TILE_ORDER,
    ...RUNNING,
    reference: "TR-10422",
    sites: [antwerp, eindhoven, duisburg],
    startHours: -2,
    driverId: "driver",
  },
  {
    ...TILE_ORDER,
    ...RUNNING,
    reference: "TR-10423",
    sites: [antwerp, rotterdam],
    startHours: -5,
    arrivalMinutes: 100,
    serviceMinutes: 140,
    driverId: "driver2",
    problem: "shortage",
  },
  {
    ...TILE_ORDER,
    ...RUNNING,
    reference: "TR-10424",
    sites: [venlo, cologne],
    startHours: -2,
    driverId: "driver3",
    carrierId: OTHER_CARRIER.id,
  },
  { ...TILE_ORDER, reference: "TR-10425", sites: [duisburg, antwerp], startHours: 7, driverId: "driver" },
  { ...TILE_ORDER, reference: "TR-10426", sites: [antwerp, ghent, lille], startHours: 4 },
  { ...TILE_ORDER, reference: "TR-10427", sites: [antwerp, cologne], startHours: 26 },
  {
    ...TILE_ORDER,
    reference: "TR-10428",
    sites: [antwerp, ghent],
    startHours: 3,
    driverId: "driver2",
    answer: "rejected",
  },
  {
    ...TILE_ORDER,
    reference: "TR-10429",
    sites: [antwerp, venlo],
    startHours: 5,
    driverId: "driver2",
    answer: "cancelled",
  },
  {
    ...TILE_ORDER,
    ...COMPLETED,
    reference: "TR-10421",
    sites: [antwerp, ghent],
    startHours: -8,
    driverId: "driver",
    problem: "damage",
  },
  {
    ...BEVERAGE_ORDER,
    reference: "MB-7731",
    sites: [liege, lille],
    startHours: 24,
    driverId: "driver",
    answer: "accepted",
  },
  {
    ...BEVERAGE_ORDER,
    ...COMPLETED,
    reference: "MB-7728",
    sites: [liege, cologne],
    startHours: -30,
    driverId: "driver2",
    problem: "closed",
  },
];

const PAST_TRANSPORTS = [eindhoven, rotterdam, duisburg, ghent, venlo, lille, cologne, rotterdam].map(
  (destination, index): SampleTransport => ({
    ...TILE_ORDER,
    ...COMPLETED,
    reference: `TR-${10420 - index}`,
    sites: [antwerp, destination],
    startHours: -24 - 16 * index,
    driverId: index % 2 ? "driver2" : "driver",
    arrivalMinutes: (index * 45) % 140,
    serviceMinutes: 25 + ((index * 17) % 50),
  }),
);

async function seedChat(context: ServerContext, transportId: string): Promise<void> {
  const messages = {
    driver: "Loaded and on my way to Eindhoven.",
    dispatcher: "Thanks. Duisburg asks you to use dock 14 today.",
  };
  for (const [userId, text] of Object.entries(messages)) {
    const { display_name, role } = await requireDocument(context, "users", userId);
    await addChatMessage(context, transportId, {
      user_id: userId,
      author_name: display_name,
      author_role: role,
      text,
    });
  }
}

export async function seedWorkingDay(context: ServerContext): Promise<void> {
  for (const [index, sample] of [...CURRENT_TRANSPORTS, ...PAST_TRANSPORTS].entries()) {
    const transportId = await seedTransport(context, sample);
    const [origin, destination] = sample.sites;
    if (sample.finishedStopCount === 1 && origin && destination)
      await seedPositions(context, transportId, origin, destination);
    if (index === 0) await seedChat(context, transportId);
  }
}
