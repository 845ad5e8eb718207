import { BOUND_BY_QUALIFIER } from "@tallyway/functions/edi/iftminTimes";
import { PARTY_QUALIFIERS } from "@tallyway/functions/edi/readIftmin";
import { expect, it } from "vitest";
import { readOrders } from "../support/ediFixtures";
import { readFixture } from "./readFixture";

it("imports both messages of the public IFTMIN", async () => {
  const { orders, errors } = await readOrders(
    "application/edifact",
    readFixture("edifact/iftmin-s93a-two-messages.edi"),
  );
  const lines = [{ description: "Goods item 1 (0.62 kg)", ordered_qty: 1, unit: "pcs" }];
  const buildStops = (company_name) => [
    {
      kind: "pickup",
      company_name,
      address: "c/o Carrier AB, 12345 City1, DE",
      window_from: "2019-10-10T22:00:00.000Z",
      window_to: "2019-10-11T21:59:00.000Z",
      lines,
    },
    {
      kind: "delivery",
      company_name: "Person Name",
      address: "Street Nr 2, 12345 City2, DE",
      contact_phone: "+46980100",
      window_from: null,
      lines,
    },
  ];
  expect(errors).toEqual([]);
  expect(orders).toMatchObject([
    { external_id: "56677786689", reference: "ValidationSet1", stops: buildStops("Company Centre") },
    { external_id: "05055700896", reference: "ValidationSet2", stops: buildStops("Company Returns") },
  ]);
});

it("imports the public 204, a test interchange, with kilograms and UTC times", async () => {
  const { orders } = await readOrders("application/edi-x12", readFixture("x12/204-4010-two-stops.edi"));
  const lines = [
    { ordered_qty: 4031.928, unit: "kg" },
    { ordered_qty: 5597.892, unit: "kg" },
    { ordered_qty: 37, unit: "pallets" },
  ];
  expect(orders).toMatchObject([
    {
      external_id: "12345678",
      reference: "TEST-12345678",
      stops: [
        {
          kind: "pickup",
          address: "700 RODNEY AUSTIN, ATTALLA, AL 12345, USA",
          contact_phone: "256-538-1111",
          instructions: "NOTE1\nNOTE2\nEquipment: TL\nNOTE3\nNOTE4",
          window_from: "2022-08-23T21:30:00.000Z",
          time_zone: "America/Chicago",
          lines,
        },
        {
          kind: "delivery",
          address: "1950 SAND LAKE RD, ORLANDO, FL 32809, USA",
          window_to: "2022-08-24T11:00:00.000Z",
          time_zone: "America/New_York",
          lines,
        },
      ],
    },
  ]);
});

it.each([
  ["x12/204-5010-minimal.edi", "application/edi-x12", "S5 (segment 6)"],
  ["x12/214-4010-truckload.edi", "application/edi-x12", "ST (segment 3)"],
  ["x12/214-5010-minimal.edi", "application/edi-x12", "ST (segment 3)"],
  ["edifact/iftsta-d00b.edi", "application/edifact", "UNH (segment 2)"],
])("refuses %s and names the segment", async (file, contentType, field) => {
  expect(await readOrders(contentType, readFixture(file))).toMatchObject({ orders: [], errors: [{ field }] });
});

it.each([
  ["pickup", /pick-up|collection|ship/i, /despatch|ship from|^loading|consignor/i],
  ["delivery", /delivery/i, /delivery|ship to|unloading|consignee/i],
])(
  "reads %s times and parties from qualifiers that D.96A defines for them",
  (kind, datePattern, partyPattern) => {
    const codeLists = JSON.parse(readFixture("edifact/d96a-codes.json"));
    const { sites, contractParty } = PARTY_QUALIFIERS[kind];
    for (const qualifier of Object.keys(BOUND_BY_QUALIFIER[kind]))
      expect(codeLists[2005][qualifier]).toMatch(datePattern);
    for (const qualifier of [...sites, contractParty])
      expect(codeLists[3035][qualifier]).toMatch(partyPattern);
  },
);
