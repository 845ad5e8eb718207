import { printToFileAsync } from "expo-print";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildStopRequest,
  NOW,
} from "../../../../../tests/support/domainFixtures";
import { createFormatters } from "../../../i18n/createFormatters";
import { i18n } from "../../../i18n/i18n";
import { EMPTY_PROOF_DRAFT } from "../proofDraft";
import { signHandover } from "../signHandover";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/summary.pdf" })),
}));
jest.mock("../../photos/files/deviceFiles", () => ({ removeTemporaryFile: jest.fn() }));
jest.mock("../../../services/media/storeLocalFile", () => ({
  storeLocalFile: async (_, mime) => ({ local_uri: "stored", mime, size_bytes: 100 }),
}));

const SIGNATURE = {
  strokes: [{ points: Array(20).fill({ x: 0, y: 0, time: 0 }) }],
  pad_width: 300,
  image_data_url: "data:image/png;base64,AAAA",
};

/** Signs for 8 of 10 pieces. `suffix` is appended to each text that a user or a TMS supplies. */
function signPickup(suffix = "") {
  const lines = [{ description: `Floor tiles${suffix}`, ordered_qty: 10, unit: "pcs" }];
  const pickup = buildStopRequest("pickup", {
    lines,
    address: `Noorderlaan 127${suffix}`,
    company_name: `Test Depot${suffix}`,
    customer_reference: `PO-7${suffix}`,
    window_to: addMinutes(NOW, -5),
  });
  const bundle = buildBundle({ reference: `TR-1${suffix}`, stops: [pickup, buildStopRequest("delivery")] });
  const state = applyInputs(bundle, [
    buildEventInput("accepted"),
    buildEventInput("arrived", bundle.stops[0]),
  ]);
  const occurredAt = addMinutes(NOW, 45);
  const fix = { lat: pickup.lat, lng: pickup.lng, accuracy_m: 10, recorded_at: occurredAt };
  const qty_changes = [{ line_id: state.lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "damaged" }];
  return signHandover(
    { kind: "handover", stop_id: state.stops[0].id, qty_changes, signature: null },
    {
      ...EMPTY_PROOF_DRAFT,
      signer_name: `Łukasz Test${suffix}`,
      remarks: `Foil torn${suffix}`,
      signature: SIGNATURE,
    },
    { state, flags: ALL_FLAGS, userId: "driver-1", occurredAt, fix },
    { t: i18n.getFixedT("en", ["proof", "common"]), format: createFormatters("en") },
  );
}

afterEach(() => jest.useRealTimers());

test("the summary is an A4 PDF that states the whole handover", async () => {
  const { signature } = await signPickup();
  expect(signature).toMatchObject({
    point_count: 20,
    file: { mime: "image/png" },
    summary: { mime: "application/pdf" },
  });
  const [{ html, width, height }] = printToFileAsync.mock.lastCall;
  expect([width, height]).toEqual([595, 842]);
  expect(html).toContain(`src="${SIGNATURE.image_data_url}"`);
  const text = html.replace(/(?:<[^>]+>|\s)+/g, " ");
  expect(text).toContain(
    "Proof of pickup TR-1 Principal Test Principal Carrier Test Carrier Driver Test driver",
  );
  expect(text).toContain("Stop 1 of 2 Test Depot Noorderlaan 127");
  expect(text).toMatch(/Signed [\w ,]*2027,? 11:45/);
  expect(text).toContain("Waiting time 45 min Arrived after the time window");
  expect(text).toMatch(/Floor tiles 10 pcs 8 pcs Damaged .20 ?%/);
  expect(text).toContain("Foil torn Signed by Łukasz Test Site contact Position 51.26370, 4.41630");
});

test("markup in any supplied text is escaped", async () => {
  await signPickup('"><script>');
  const [{ html }] = printToFileAsync.mock.lastCall;
  expect(html).not.toContain("<script>");
  expect(html).toContain("Foil torn&quot;&gt;&lt;script&gt;");
});

test.each([
  ["fails", () => Promise.reject(new Error("Print failed"))],
  ["never finishes", () => new Promise(() => undefined)],
])("the signature is kept when printing %s", async (_, printToFile) => {
  jest.useFakeTimers();
  printToFileAsync.mockImplementationOnce(printToFile);
  const handover = signPickup();
  await jest.advanceTimersByTimeAsync(10_000);
  expect((await handover).signature).toMatchObject({
    signer_name: "Łukasz Test",
    file: { mime: "image/png" },
    summary: null,
  });
});
