import { expect, test } from "vitest";
import {
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildReport,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { groupReportDocuments, predictTransport } from "../pendingReports";

const BUNDLE = applyInputs(buildBundle(), [buildEventInput("accepted")]);
const [PICKUP, DELIVERY] = BUNDLE.stops;
const SHORTAGE = { line_id: DELIVERY.line_ids[0], ordered_qty: 10, actual_qty: 8, reason: "short" };

function buildReports(inputs) {
  return inputs.map((input) => ({ ...buildReport(BUNDLE, input), attachments: [] }));
}

function listReversedDocuments(reports) {
  const listDocuments = (name) => reports.flatMap((report) => report[name]).reverse();
  return { events: listDocuments("events"), incidents: [], proofs: listDocuments("proofs") };
}

function predictFromInputs(inputs, flags = ALL_FLAGS) {
  return predictTransport(BUNDLE.transport, BUNDLE.stops, buildReports(inputs), { flags, now: NOW });
}

test("documents in any order are grouped into the reports that were saved", () => {
  const reports = buildReports([
    buildHandoverInput(PICKUP),
    buildHandoverInput(DELIVERY, { qty_changes: [SHORTAGE] }),
  ]);

  expect(groupReportDocuments(listReversedDocuments(reports))).toEqual(reports);
});

test("the order of commits precedes the order of saving", () => {
  const reports = buildReports([buildEventInput("arrived", PICKUP), buildEventInput("loaded", PICKUP)]);
  const compareCommits = (left, right) => right.client_seq - left.client_seq;

  expect(groupReportDocuments(listReversedDocuments(reports), compareCommits)).toEqual(reports.toReversed());
});

test("the prediction equals the transport that the server stores", () => {
  const inputs = [
    buildHandoverInput(PICKUP),
    {
      kind: "incident",
      type: "other",
      description: "Gate closed",
      stop_id: DELIVERY.id,
      stop_failure_reason: "closed",
    },
  ];

  expect(predictFromInputs(inputs)).toEqual(applyInputs(BUNDLE, inputs).transport);
  expect(predictFromInputs(inputs)).toMatchObject({ status: "completed", outcome: "failed" });
});

test("a report that the server will refuse changes nothing", () => {
  expect(predictFromInputs([buildEventInput("rejected")])).toBe(BUNDLE.transport);
  expect(predictFromInputs([buildEventInput("arrived", PICKUP)], { ...ALL_FLAGS, events: false })).toBe(
    BUNDLE.transport,
  );
});

test("a short delivery is not predicted as delivered in full", () => {
  const inputs = [buildHandoverInput(PICKUP), buildHandoverInput(DELIVERY, { qty_changes: [SHORTAGE] })];

  expect(predictFromInputs(inputs)).toMatchObject({ status: "in_progress", finished_stop_count: 1 });
});
