import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildIftmin, buildTender, IFTMIN_SEGMENTS, readOrders } from "../../../../tests/support/ediFixtures";

const readIftmin = (content) => readOrders("application/edifact", content);
const readTender = (content) => readOrders("application/edi-x12", content);

describe("IFTMIN", () => {
  it("maps parties, windows and goods", async () => {
    const lines = [
      { external_id: "1", description: "Floor tiles (8200.5 kg)", ordered_qty: 10, unit: "pallets" },
      { external_id: "2", description: "Goods item 2", ordered_qty: 453.592, unit: "kg" },
    ];
    expect((await readIftmin(buildIftmin())).orders).toMatchObject([
      {
        external_id: "order-7",
        reference: "TR-7",
        stops: [
          {
            kind: "pickup",
            address: "Noorderlaan 127, 2030 Antwerp, BE",
            window_from: "2027-07-01T06:00:00.000Z",
            window_to: "2027-07-01T08:00:00.000Z",
            instructions: null,
            lines,
          },
          {
            kind: "delivery",
            company_name: "Müller GmbH",
            contact_phone: "+49221000",
            customer_reference: "PO-1",
            instructions: "Ring at gate 2: ask for O'Brien",
            window_to: "2027-07-02T14:00:00.000Z",
            lines,
          },
        ],
      },
    ]);
  });

  it("reads the declared character set, and line breaks as no data", async () => {
    const expected = await readIftmin(buildIftmin());
    expect(await readIftmin(Buffer.from(buildIftmin(IFTMIN_SEGMENTS, "UNOC"), "latin1"))).toEqual(expected);
    expect(await readIftmin(buildIftmin().replace(/.{80}/g, "$&\r\n"))).toEqual(expected);
    expect((await readIftmin(Buffer.from(buildIftmin(), "latin1"))).errors[0].message).toContain("utf-8");
  });

  it.each(["^|,\\ ~", ":+.?*'", ":+.  '", ":+.? \n"])("honours the service string %j", async (characters) => {
    const text = buildIftmin(IFTMIN_SEGMENTS.filter((segment) => !segment.includes("?")));
    const replacements = { ":": characters[0], "+": characters[1], "'": characters[5] };
    const convertedText = `UNA${characters}${text.replace(/[:+']/g, (separator) => replacements[separator])}`;
    expect(await readIftmin(convertedText)).toEqual(await readIftmin(text));
  });

  it.each(["Київ", "東京", "Łódź 🚚"])("keeps the name %s", async (name) => {
    const { orders } = await readIftmin(buildIftmin().replace("Plant 1", name));
    expect(orders[0].stops[0].company_name).toBe(name);
  });

  it("builds one stop per site of the goods items", async () => {
    const { orders } = await readIftmin(
      buildIftmin([
        ...[
          "BGM+340+order-8+9",
          "DTM+2:20270702:102",
          "NAD+CZ+++Plant+Street 1+Antwerp",
          "NAD+DP+SITE-A++Depot A+Street 2+Bonn",
        ],
        ...["GID+1+4", "NAD+DP+SITE-A", "DTM+2:202707020800202707020900:719"],
        ...["GID+2+5", "NAD+DP+++Depot B+Street 3+Essen"],
        ...["GID+3+6", "NAD+DP+SITE-A"],
      ]),
    );
    expect(
      orders[0].stops.map((stop) => [
        stop.company_name,
        stop.window_to,
        stop.lines.map((line) => line.ordered_qty),
      ]),
    ).toEqual([
      ["Plant", null, [4, 5, 6]],
      ["Depot A", "2027-07-02T07:00:00.000Z", [4, 6]],
      ["Depot B", "2027-07-02T21:59:00.000Z", [5]],
    ]);
  });

  it("writes dangerous goods, temperatures and equipment into the instructions of their stops", async () => {
    const { orders, ignoredSegments } = await readIftmin(
      buildIftmin([
        ...["BGM+340+order-9+9", "MOA+44:900", "NAD+CZ+++Plant+Street 1+Antwerp"],
        ...["GID+1+4", "NAD+DP+++Depot A+Street 2+Bonn", "DGS+ADR+3+1203++2", "FTX+AAD+++Petrol"],
        ...["CTA+HE", "COM+112:TE"],
        ...["GID+2+5", "HAN+:::Do not stack", "TMP+2+-18:CEL", "RNG+5+CEL:-20:-16", "FTX+DEL+++Ramp 4"],
        ...["NAD+DP+++Depot B+Street 3+Essen", "EQD+CN+ABCU1234567+45R1", "SEL+S-1"],
      ]),
    );
    const dangerousGoods = "Dangerous goods: UN 1203, Petrol, class 3, packing group 2, ADR, contact 112";
    const handling = ["Temperature: -18 °C, min -20 °C, max -16 °C", "Handling: Do not stack"];
    const equipment = "Equipment: CN ABCU1234567 45R1, seal S-1";
    expect(orders[0].stops.map((stop) => stop.instructions.split("\n"))).toEqual([
      [dangerousGoods, ...handling, equipment],
      [dangerousGoods, equipment],
      [...handling, "Ramp 4", equipment],
    ]);
    expect(orders[0].stops[1].contact_phone).toBeNull();
    expect(ignoredSegments).toEqual(["MOA", "CTA"]);
  });

  it.each([
    ["RFF+CU:TR-7", "DGS+ADR+3", "DGS (segment 8)"],
    ["IFTMIN:D", "IFTSTA:D", "UNH (segment 2)"],
    ["order-7+9", "order-7+16", "BGM (segment 3)"],
    ["202707010800", "202702300800", "DTM (segment 4)"],
    ["202707010800:203", "202727:616", "DTM (segment 4)"],
    ["DTM+235", "DTM+234", "DTM (segment 5)"],
    ["+Noorderlaan 127+Antwerp++2030+BE", "", "NAD (segment 10)"],
    ["NAD+CZ", "NAD+PW", "GID (segment 15)"],
    ["8200,5", "8.200,5", "MEA (segment 17)"],
    ["LBR", "constructor", "MEA (segment 19)"],
    ["UNZ+1+1'", "", "UNB (segment 1)"],
  ])("refuses %j replaced by %j and names %s", async (original, replacement, field) => {
    expect(await readIftmin(buildIftmin().replace(original, replacement))).toMatchObject({
      orders: [],
      errors: [{ field }],
    });
  });
});

describe("X12 204", () => {
  it("maps stops, local times and pounds", async () => {
    expect((await readTender(buildTender())).orders).toMatchObject([
      {
        external_id: "LOAD-7",
        stops: [
          {
            kind: "pickup",
            address: "100 Main St, Memphis, TN 38103, US",
            instructions: "Trailer > 48 ft",
            time_zone: "America/Chicago",
            window_from: "2027-07-01T13:00:00.000Z",
            window_to: "2027-07-01T15:00:00.000Z",
            lines: [{ ordered_qty: 453.592, unit: "kg" }],
          },
          {
            kind: "delivery",
            contact_phone: "404-555-0100",
            customer_reference: "PO-1",
            lines: [
              { external_id: "SO-1", description: "Floor tiles (450 kg)", ordered_qty: 12, unit: "pallets" },
            ],
          },
        ],
      },
    ]);
  });

  it("writes dangerous goods, temperatures and equipment into the instructions", async () => {
    const text = buildTender()
      .replace(
        "B2A*00",
        "B2A*00~MS3*ABCD*B~AT5*HM~N7*ABCD*4711*********RT****5300~MEA*TE*TC**FA*34*38~M7*S-1",
      )
      .replace(
        "Floor tiles",
        "Paint~G61*HM*Safety desk*TE*800-555-0100~LH1*DR*4*UN1263*******II~LH2*3~LH3*Paint",
      );
    const { orders, ignoredSegments } = await readTender(text);
    expect(orders[0].stops.map((stop) => stop.instructions.split("\n"))).toEqual([
      [
        "Handling: HM",
        "Equipment: RT ABCD4711, length 5300",
        "Temperature: min 34 °F, max 38 °F",
        "Seal: S-1",
        "Trailer > 48 ft",
      ],
      [
        "Dangerous goods: UN1263, Paint, class 3, packing group II",
        "Dangerous goods contact: Safety desk, 800-555-0100",
      ],
    ]);
    expect(ignoredSegments).toEqual(["MS3"]);
  });

  it("refuses notes that do not fit the instructions", async () => {
    const { errors } = await readTender(buildTender().replace("Trailer", "x".repeat(1000)));
    expect(errors).toMatchObject([{ field: "S5 (segment 6)" }]);
  });

  it.each([
    ["|", "~\r\n"],
    ["*", "\r\n"],
    ["\u001d", "\u001c"],
  ])("honours the separators %j and %j", async (separator, terminator) => {
    const text = buildTender().replaceAll("*", separator).replaceAll("~", terminator);
    expect(await readTender(text)).toEqual(await readTender(buildTender()));
  });

  it.each([
    ["TMS            ", "TMS", "ISA (segment 1)"],
    ["ST*204", "ST*214", "ST (segment 3)"],
    ["LOAD-7", "", "B2 (segment 4)"],
    ["B2A*00", "B2A*13", "B2A (segment 5)"],
    ["1*CL", "1*IN", "S5 (segment 6)"],
    ["1000*L", "1,000*L", "S5 (segment 6)"],
    ["1000*L", "1000", "S5 (segment 6)"],
    ["0800*CT", "0800*XX", "G62 (segment 7)"],
    ["SE*19*0001~", "", "ST (segment 3)"],
  ])("refuses %j replaced by %j and names %s", async (original, replacement, field) => {
    expect(await readTender(buildTender().replace(original, replacement))).toMatchObject({
      orders: [],
      errors: [{ field }],
    });
  });
});

describe.each([
  ["application/edifact", buildIftmin()],
  ["application/edi-x12", buildTender()],
  ["application/json", JSON.stringify({ transports: [{ external_id: "order-1", stops: [] }] })],
])("malformed %s", (contentType, text) => {
  it("is read or refused, and never throws", async () => {
    const insertion = fc.oneof(fc.string({ unit: "binary", maxLength: 5 }), fc.constantFrom(..."'+:?*~>\n0"));
    const edits = fc.array(fc.tuple(fc.nat(text.length), fc.nat(30), insertion), {
      minLength: 1,
      maxLength: 4,
    });
    const editedText = edits.map((list) =>
      list.reduce(
        (current, [index, length, value]) => current.slice(0, index) + value + current.slice(index + length),
        text,
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.oneof({ weight: 9, arbitrary: editedText }, fc.uint8Array()), async (content) => {
        for (const { message } of (await readOrders(contentType, content)).errors)
          expect(message).toMatch(/\w+ \w+/);
      }),
      { numRuns: 1000, seed: 1 },
    );
  });

  it("yields no order when it is truncated", async () => {
    for (let length = 0; length < text.length - 15; length++)
      expect((await readOrders(contentType, text.slice(0, length))).orders).toEqual([]);
  });
});
