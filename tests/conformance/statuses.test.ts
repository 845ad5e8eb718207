import { incidentTypeSchema } from "@tallyway/domain/model/reports";
import { stopFailureReasonSchema } from "@tallyway/domain/model/stops";
import { outcomeSchema } from "@tallyway/domain/model/transports";
import { messageTypeSchema } from "@tallyway/domain/webhooks/webhookSchemas";
import { canWriteIftsta, writeIftsta } from "@tallyway/functions/edi/writeIftsta";
import { canWriteX12Status, writeX12Status } from "@tallyway/functions/edi/writeX12Status";
import x12 from "node-x12";
import { expect, it } from "vitest";
import { NOW } from "../support/domainFixtures";
import { buildIftmin, buildWebhookBody, ENVELOPE } from "../support/ediFixtures";
import { listViolations, parseInterchange } from "./edifactDirectory";
import { readFixture } from "./readFixture";

const LONG_TEXT = "Łódź: gate 2+3? O'Brien *~> Київ\n".repeat(30);
const MESSAGES = ["pickup", "delivery", null].flatMap((stop_kind) =>
  [
    ...[...messageTypeSchema.options, "test"].map((type) => [type]),
    ...outcomeSchema.options.map((outcome) => ["completed", { outcome }]),
    ...incidentTypeSchema.options.map((incident_type) => ["incident", { incident_type, new_eta: NOW }]),
    ...stopFailureReasonSchema.options.map((stop_failure_reason) => ["incident", { stop_failure_reason }]),
    [
      "delivery",
      {
        note: LONG_TEXT,
        reference: LONG_TEXT,
        external_id: LONG_TEXT,
        stop_external_id: LONG_TEXT,
        qty_changes: Array(200).fill({ line: "L1", ordered: 10, actual: 9 }),
      },
    ],
  ].map(([type, overrides]) => buildWebhookBody(type, { stop_kind, ...overrides })),
);

function parseTransactionSet(text, isStrict) {
  return new x12.X12Parser(isStrict).parse(text).functionalGroups[0].transactions[0];
}

function listStatusValues({ segments }) {
  return segments
    .filter(({ tag }) => tag === "AT7")
    .map(({ elements }) => elements.map(({ value }) => value));
}

it.each(MESSAGES.filter(canWriteIftsta))("writes $type at $stop_kind as a valid IFTSTA D.96A", (message) => {
  const [header, ...segments] = parseInterchange(writeIftsta(message, ENVELOPE));
  expect(segments.pop()).toEqual({ tag: "UNZ", elements: [["1"], header.elements[4]] });
  expect(segments.at(-1).elements).toEqual([[String(segments.length)], segments[0].elements[0]]);
  expect(listViolations("iftsta", segments)).toEqual([]);
});

it("detects a missing segment and an unknown code", () => {
  const text = writeIftsta(buildWebhookBody("arrived"), ENVELOPE)
    .replace(/BGM[^']*'/, "")
    .replace("STS+1+1", "STS+1+999");
  expect(listViolations("iftsta", parseInterchange(text).slice(1, -1))).toEqual([
    "BGM is missing",
    "999 is not in code list 9011",
  ]);
});

it("tests the import with a valid IFTMIN D.96A", () => {
  expect(listViolations("iftmin", parseInterchange(buildIftmin()).slice(1, -1))).toEqual([]);
});

it.each(MESSAGES.filter(canWriteX12Status))(
  "writes $type at $stop_kind as X12 that parses in strict mode",
  (message) => {
    const { header, segments } = parseTransactionSet(writeX12Status(message, ENVELOPE), true);
    expect([header.valueOf(1), ...segments.map(({ tag }) => tag)].join(" ")).toMatch(
      /^(990 B1|214 B10 LX( AT7( MS1)?)+( L11)?)( K1){0,10}$/,
    );
  },
);

it("writes the statuses of a load as the public 214 does", () => {
  const sample = parseTransactionSet(readFixture("x12/214-4010-truckload.edi").toString(), false);
  const sampleStatuses = listStatusValues(sample)
    .filter(([code]) => code !== "")
    .slice(0, 4);
  const statuses = [
    ["arrived", "pickup"],
    ["pickup", "pickup"],
    ["arrived", "delivery"],
    ["delivery", "delivery"],
  ].flatMap(([type, stop_kind]) =>
    listStatusValues(
      parseTransactionSet(writeX12Status(buildWebhookBody(type, { stop_kind }), ENVELOPE), true),
    ),
  );
  const getLayout = ([code, ...values]) => [code, ...values.map((value) => value.length)];
  expect(statuses.map(getLayout)).toEqual(sampleStatuses.map(getLayout));
});
