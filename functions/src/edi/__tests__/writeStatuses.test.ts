import fc from "fast-check";
import { expect, it } from "vitest";
import { buildWebhookBody, ENVELOPE } from "../../../../tests/support/ediFixtures";
import { parseEdifact } from "../parseEdifact";
import { writeIftsta } from "../writeIftsta";
import { writeX12Status } from "../writeX12Status";

it.each([
  ["accepted", {}, "STS+1+6'", "B1*ABCD*order-1*20270107*A~"],
  ["rejected", {}, "STS+1+7+3'", "B1*ABCD*order-1*20270107*D~"],
  ["cancelled", {}, "STS+1+7+21'", "AT7*CA*"],
  ["arrived", { stop_kind: "pickup" }, "STS+1+1'", "AT7*X3*NS***20270107*1000*UT~"],
  ["arrived", {}, "DTM+334:202701071000?+00:303'", "AT7*X1*"],
  ["loaded", { stop_kind: "pickup" }, "STS+1+48'", "AT7*CP*"],
  ["pickup", { stop_kind: "pickup" }, "STS+1+13'", "AT7*CP*"],
  ["departed", { stop_kind: "pickup" }, "STS+1+24'", "AT7*AF*"],
  ["departed", {}, "STS+1+24'", "AT7*CD*"],
  ["delivery", {}, "STS+1+21'", "AT7*D1*"],
  [
    "delivery",
    { qty_changes: [{ line: "L1", ordered: 10, actual: 9 }] },
    "STS+1+21+19'",
    "K1*L1 ordered 10 actual 9~",
  ],
  ["position", {}, "STS+1+31'", "MS1****0064419*0512639*W*N~"],
  ["incident", {}, "STS+1+18'", "AT7*A9*"],
  ["incident", { incident_type: "delay" }, "STS+1+20'", "AT7*SD*"],
  ["incident", { incident_type: "refused" }, "STS+1+56'", "AT7*A7*"],
  ["incident", { incident_type: "other", stop_failure_reason: "closed" }, "STS+1+56+7'", "AT7*AP*B1*"],
  [
    "eta_changed",
    { estimated_arrival: "2027-01-08T07:30:00.000Z" },
    "DTM+132:202701080730",
    "AT7*AG*NS***20270108*0730",
  ],
  ["arrived", { note: "Łukasz's gate: 2*3" }, "FTX+AAI+++Lukasz?'s gate?: 2*3'", "K1*Lukasz's gate: 2 3~"],
])("writes %s %j", (type, overrides, expectedEdifact, expectedX12) => {
  const message = buildWebhookBody(type, overrides);
  expect(writeIftsta(message, ENVELOPE)).toContain(expectedEdifact);
  expect(writeX12Status(message, ENVELOPE)).toContain(expectedX12);
});

it("keeps users' text from adding segments or elements", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("'STS+1+21'", "~AT7*D1~", "?", "’", "\r\n", "x".repeat(69)),
  );
  const userText = fc.array(fragment).map((fragments) => `a${fragments.join("")}`);
  fc.assert(
    fc.property(userText, (text) => {
      const message = buildWebhookBody("arrived", {
        note: text,
        reference: text,
        external_id: text,
        stop_external_id: text,
      });
      const edifact = writeIftsta(message, ENVELOPE);
      const x12 = writeX12Status(message, ENVELOPE);
      const tags = parseEdifact({ bytes: Buffer.from(edifact) }).map((segment) => segment.tag);
      expect(tags.join(" ")).toMatch(/^UNB UNH BGM DTM NAD CNI STS RFF RFF DTM (FTX )+LOC UNT UNZ$/);
      expect(x12).toMatch(
        /~ST\*214\*0001~B10(\*[^*~>]+){3}~LX\*1~AT7[^~]+~MS1[^~]+~L11[^~]+~(K1(\*[^*~>]+){1,2}~)+SE\*/,
      );
      expect(edifact + x12).toMatch(/^[ -~]+$/);
    }),
    { numRuns: 300, seed: 1 },
  );
});

it.each([
  ["TEST-7", "+42++++++1'", "*0*T*"],
  ["TR-7", "+42'UNH", "*0*P*"],
])("sets the test indicator from the reference %s", (reference, expectedEdifact, expectedX12) => {
  const message = buildWebhookBody("cancelled", { reference });
  expect(writeIftsta(message, ENVELOPE)).toContain(expectedEdifact);
  expect(writeX12Status(message, ENVELOPE)).toContain(expectedX12);
});
