import { buildStopRows } from "@tallyway/domain/exports/buildStopRows";
import { LIMITS } from "@tallyway/domain/limits";
import { strFromU8, unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { buildBundle, buildStopRequest, NOW } from "../../../../../tests/support/domainFixtures";
import { readWorkbook } from "../../../../../tests/support/exportFiles";
import { fetchFunction } from "../../../services/firebase/callServer";
import { ServerError } from "../../../services/firebase/serverError";
import { exportArchive } from "../exportArchive";
import { exportWorkbook } from "../exportWorkbook";

vi.mock("expo-localization", () => ({ getLocales: () => [] }));
vi.mock("../../../services/firebase/callServer", () => ({ fetchFunction: vi.fn() }));

const OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

function mockServer(handleInput) {
  vi.mocked(fetchFunction).mockImplementation(async (_path, { body }) => handleInput(JSON.parse(body)));
}

function buildTransports(references) {
  return references.map((reference) => ({ id: reference, reference, stop_count: 2 }));
}

test("the workbook keeps text as text, writes local dates, and lists a missing transport", async () => {
  const stops = [
    buildStopRequest("pickup", {
      company_name: "=SUM(A1:A9)",
      customer_reference: "00\uFFFF\u00017",
      window_from: "2027-03-27T07:00:00Z",
    }),
    buildStopRequest("delivery", { window_from: "2027-03-28T07:00:00Z" }),
  ];
  const bundle = buildBundle({ stops });
  const references = Array.from({ length: 120 }, (_, index) => `TR-${index}`);
  mockServer(({ transport_ids: ids }) =>
    Response.json({
      rows: ids
        .filter((id) => id !== "TR-70")
        .flatMap((reference) =>
          buildStopRows({ ...bundle, transport: { ...bundle.transport, reference } }, NOW),
        ),
      missing_transport_ids: ids.filter((id) => id === "TR-70"),
    }),
  );
  const { bytes, omissions } = await exportWorkbook(buildTransports(references), OPTIONS);
  const { workbook, rows } = await readWorkbook(bytes);

  expect(rows.map((row) => row.Reference)).toEqual(
    references.flatMap((id) => (id === "TR-70" ? [] : [id, id])),
  );
  expect(rows[0]).toMatchObject({
    Company: "=SUM(A1:A9)",
    "Customer's reference": "007",
    "Ordered (pcs)": 10,
    "Window from": new Date("2027-03-27T08:00:00Z"),
  });
  expect(rows[1]["Window from"]).toEqual(new Date("2027-03-28T09:00:00Z"));
  expect(omissions).toEqual([{ reference: "TR-70", reason: "unavailable" }]);
  expect(workbook.getWorksheet("Not exported").getCell("A1").value).toBe("TR-70: No longer available to you");
});

test("a workbook with too many stops is refused", async () => {
  await expect(
    exportWorkbook([{ stop_count: LIMITS.maxStopsPerWorkbook + 1 }], OPTIONS),
  ).rejects.toMatchObject({ subject: "stops" });
});

test("the archive lists each report that it lacks", async () => {
  mockServer(({ transport_id: id }) => {
    if (id === "not-found" || id === "internal") throw new ServerError(id, "Refused");
    return { arrayBuffer: async () => new ArrayBuffer(id === "large" ? LIMITS.maxArchiveBytes : 1) };
  });
  const { bytes } = await exportArchive(
    buildTransports(["first", "not-found", "internal", "second", "large", "last"]),
    OPTIONS,
  );
  const files = unzipSync(bytes);

  expect(Object.keys(files)).toEqual(["tallyway-first.pdf", "tallyway-second.pdf", "Not exported.txt"]);
  expect(strFromU8(files["Not exported.txt"]).split("\r\n")).toEqual([
    "not-found: No longer available to you",
    "internal: The report could not be created",
    "large: Over the ZIP file's limit of 200 MB",
    "last: Over the ZIP file's limit of 200 MB",
  ]);
});

test("a dropped connection is retried, and a refusal of the account yields no archive", async () => {
  mockServer(() => new Response("PDF"));
  vi.mocked(fetchFunction).mockRejectedValueOnce(new ServerError("unavailable", "Reset"));
  expect((await exportArchive(buildTransports(["A"]), OPTIONS)).omissions).toEqual([]);

  vi.mocked(fetchFunction).mockRejectedValueOnce(new ServerError("permission-denied", "Blocked"));
  await expect(exportArchive(buildTransports(["A", "B"]), OPTIONS)).rejects.toMatchObject({
    code: "permission-denied",
  });
});
