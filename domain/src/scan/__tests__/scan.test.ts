import { describe, expect, test } from "vitest";
import { buildBundle } from "../../../../tests/support/domainFixtures";
import { rankReferenceCandidates } from "../rankReferenceCandidates";
import { resolveScanTarget } from "../resolveScanTarget";

function rankReferences(text, { barcodes = [], openReferences = [] } = {}) {
  return rankReferenceCandidates({ text, barcodes }, openReferences).map((candidate) => candidate.reference);
}

describe("rankReferenceCandidates", () => {
  test("ranks open references, then barcodes, labelled numbers and unlabelled numbers", () => {
    const text = "99887766\nOrder no. 4711002\nsee also TR-10422";
    expect(rankReferenceCandidates({ text, barcodes: ["00340434"] }, ["TR-10422", "TR-9"])).toEqual([
      { reference: "TR-10422", source: "open_transport" },
      { reference: "00340434", source: "barcode" },
      { reference: "4711002", source: "labelled" },
      { reference: "99887766", source: "unlabelled" },
    ]);
  });

  test.each([
    ["Segment# 1234567\nLoad #: 7654321", "7654321"],
    ["Purchase order 450012\nShipment ID SH-88/12", "SH-88/12"],
    ["Kundennummer 100200\nTransportauftragsnummer: 2027-0042", "2027-0042"],
    ["Auftrags-Nr.4711", "4711"],
    ["Client 5500123\nN° de commande : FR77120", "FR77120"],
    ["Référence: 88123", "88123"],
    ["Nr zlecenia 15/2027/WAW", "15/2027/WAW"],
    ["Trailer 9900881\nOrder#:\n\n31877", "31877"],
    ["Date Load Number Equipment\n07/01/2027 48213 Van", "48213"],
    ["Load 111222\nOrder 333444\nInvoice must quote 333444", "333444"],
  ])("finds the reference in %j", (text, expected) => {
    expect(rankReferences(text)[0]).toBe(expected);
  });

  test.each([
    "Order date: 07.01.2027",
    "Transport 2027-01-07 10:30",
    "Load 24000 kg",
    "Order $1,250.00",
    "Tel. 0203456789 Fax no: 0203456780",
    "Call 866-266-7270 or +49203456789",
    "VAT ID DE123456789",
    "47059 Duisburg",
    "",
  ])("offers nothing for %j", (text) => {
    expect(rankReferences(text)).toEqual([]);
  });

  test("recognises an open reference despite confused characters and stray spaces", () => {
    expect(rankReferences("Ref: TR - lO422.", { openReferences: ["TR-10422"] })[0]).toBe("TR-10422");
  });

  test("does not find an open reference inside a longer one", () => {
    expect(rankReferences("Order TR-10422", { openReferences: ["TR-1", "10422"] })).toEqual(["TR-10422"]);
  });

  test("ignores URLs and overlong barcodes, and searches a multi-line barcode as text", () => {
    const barcodes = ["https://example.test/terms", "9".repeat(65), "Shipper: Test\nOrder: 556677"];
    expect(rankReferences("", { barcodes })).toEqual(["556677"]);
  });
});

describe("resolveScanTarget", () => {
  const { transport } = buildBundle();
  const scan = { reference: " tr-1 ", principal_id: null };
  const bothPrincipalIds = ["principal-1", "principal-2"];

  test("attaches to the open transport with that reference and infers its principal", () => {
    expect(resolveScanTarget(scan, bothPrincipalIds, [transport])).toEqual({
      principalId: "principal-1",
      matchingTransport: transport,
      similarTransport: null,
    });
  });

  test("keeps equal references of different principals apart", () => {
    expect(
      resolveScanTarget({ ...scan, principal_id: "principal-2" }, bothPrincipalIds, [transport]),
    ).toEqual({
      principalId: "principal-2",
      matchingTransport: null,
      similarTransport: transport,
    });
  });

  test("ignores a closed transport, and needs a choice only among several principals", () => {
    const transports = [{ ...transport, is_open: false }];
    expect(resolveScanTarget(scan, bothPrincipalIds, transports).principalId).toBeNull();
    expect(resolveScanTarget(scan, ["principal-1"], transports)).toMatchObject({
      principalId: "principal-1",
      matchingTransport: null,
    });
  });
});
