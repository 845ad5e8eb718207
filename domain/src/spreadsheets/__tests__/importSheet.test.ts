import fc from "fast-check";
import { expect, test } from "vitest";
import { detectLayout } from "../columns";
import { ImportError } from "../importErrors";
import { importSheet } from "../importSheet";
import { parseDateTime } from "../parseDateTime";
import { readCsvRows } from "../readCsv";

const HEADER = "reference,kind,address,window_from,window_to,description,ordered_qty,unit";
const CLEAN_FILE = `${HEADER}
007,pickup,"Dock 1, 2030 Antwerp",2027-03-15 08:00,2027-03-15 14:30,Tiles,1250.5,kg
007,pickup,"Dock 1, 2030 Antwerp",2027-03-15 08:00,2027-03-15 14:30,Glue,2000,pcs
007,delivery,"Hof 2, 01067 Dresden",2027-04-03 00:00,2027-04-03 23:59,Tiles,1250.5,kg`;

function importText(text, options = {}) {
  const sheet = { rows: readCsvRows(text) };
  return importSheet(
    sheet,
    detectLayout(sheet),
    { carrierId: "carrier-1", timeZone: "Europe/Brussels" },
    options,
  );
}

function listErrors(text, options) {
  return importText(text, options).orders.flatMap((order) => order.errors);
}

test("groups rows into a transport with stops and lines", () => {
  expect(importText(CLEAN_FILE).orders).toMatchObject([
    {
      request: {
        external_id: "007",
        stops: [
          {
            kind: "pickup",
            window_to: "2027-03-15T14:30:00",
            lines: [{ ordered_qty: 1250.5 }, { ordered_qty: 2000 }],
          },
          { kind: "delivery", lines: [{ unit: "kg" }] },
        ],
      },
    },
  ]);
});

test.each([
  [
    "a German export with a title, empty rows and split columns",
    "Tourenplan, KW 11\r\n;;\r\nREFERENZ;Art;Straße;PLZ;Ort;Datum;Von;Bis;Ware;Menge;Einheit\r\n" +
      '="007";Abholung;Dock 1;2030;Antwerp;15.03.27;8:00;14.30 Uhr;Tiles;1.250,5;KG\r\n\r\n' +
      "'007;;;;;;;;Glue;2.000;Stück\r\n007;Lieferung;Hof 2;01067;Dresden;3.4.2027;;;Tiles;1250,5;kg\r\n",
  ],
  [
    "a US export with tabs",
    "Reference\tType\tAddress\tFrom\tTo\tGoods\tQty\tUOM\n" +
      "007\tPick-up\tDock 1, 2030 Antwerp\t3/15/2027 8:00 AM\t3/15/2027 2:30 PM\tTiles\t1,250.50\tkg\n" +
      "007\tPICKUP\t Dock 1, 2030 Antwerp \tMarch 15, 2027 8am\t15-Mar-27 14:30\tGlue\t2,000\tEach\n" +
      "007\tDrop off\tHof 2, 01067 Dresden\t4/3/2027\t46480\tTiles\t1250.5\tkg",
  ],
])("%s gives the clean file's result", (_case, text) => {
  expect(importText(text).orders.map((order) => order.request)).toEqual([
    importText(CLEAN_FILE).orders[0].request,
  ]);
});

test("an ambiguous date or number is an error until the options decide it", () => {
  const text = `${HEADER}\nA,pickup,Dock,03/04/2027 08:00,10:00,Tiles,1.250,kg`;
  expect(listErrors(text)).toEqual([
    { row: 2, column: "window_from", value: "03/04/2027 08:00", code: "ambiguous_date" },
    { row: 2, column: "ordered_qty", value: "1.250", code: "ambiguous_number" },
  ]);
  expect(
    importText(text, { dateOrder: "mdy", decimalSeparator: "comma" }).orders[0].request.stops,
  ).toMatchObject([{ window_to: "2027-03-04T10:00:00", lines: [{ ordered_qty: 1250 }] }]);
});

test.each([
  ["A,delivery,,,,,,", "address", "required"],
  ["A,transfer,Dock,,,,,", "kind", "invalid_kind"],
  ["A,delivery,Dock,2027-02-30,,,,", "window_from", "invalid_date"],
  ["A,delivery,Dock,9999-12-31,,,,", "window_from", "invalid_date"],
  ["A,delivery,Dock,2027-03-15 10:00,08:00,,,", "window_to", "window_order"],
  ["A,delivery,Dock,,,Tiles,-1,kg", "ordered_qty", "invalid_quantity"],
  ["A,delivery,Dock,,,Tiles,3,tons", "unit", "invalid_unit"],
  ["A,delivery,Dock 1, Antwerp,,,Tiles,3,kg", "I", "extra_cells"],
  [",delivery,Dock,,,,,", "reference", "required"],
  ["1.23E+11,delivery,Dock,,,,,", "reference", "damaged_value"],
])("the row %j holds back its whole transport and no other", (row, column, code) => {
  const { orders } = importText(`${HEADER}\nA,pickup,Plant,,,,,\n${row}\nB,pickup,Plant,,,,,`);
  expect(orders).toMatchObject([
    { request: null, errors: [{ row: 3, column, code }] },
    { request: { reference: "B" } },
  ]);
});

test("order numbers do not split a load, unless their column is named external_id", () => {
  const buildText = (header) => `Load,${header},Type,Address\nA,1,delivery,Dock 1\nA,2,delivery,Dock 2`;
  expect(listErrors(buildText("Order no"))).toMatchObject(
    [2, 3].map((row) => ({ row, column: "Order no", code: "shared_reference" })),
  );
  expect(importText(buildText("external_id")).orders).toMatchObject([{ errors: [] }, { errors: [] }]);
});

test("rows of one numbered stop must agree", () => {
  expect(listErrors("reference,stop,kind,address\nA,1,pickup,Dock 1\nA,1,pickup,Dock 2")).toMatchObject([
    { row: 3, code: "conflicting_value" },
  ]);
});

test.each([
  ["2027-03-15T08:00:00.000Z", "08:00:00Z"],
  ["Mon, 15 Mar 2027 08:00:00 +0100", "08:00:00+01:00"],
  ["15. März 2027 12:15 am", "00:15:00"],
  ["15 marca 2027", null],
  ["20270315", null],
])("reads the date %j", (text, time) => {
  expect(parseDateTime(text, undefined)).toEqual({ date: "2027-03-15", time });
});

test("refuses an unclosed quote and a file beyond the row limit", () => {
  expect(() => importText(`${HEADER}\nA,pickup,"Dock\nB,pickup,Dock`)).toThrow(
    expect.objectContaining({ code: "unclosed_quote", row: 2 }),
  );
  expect(() => importText(HEADER + "\nA,pickup,Dock".repeat(10_001))).toThrow("at most 10000 rows");
});

test("a corrupted file gives each order a request or an error, or fails with an ImportError", () => {
  const edits = fc.array(
    fc.tuple(
      fc.nat(CLEAN_FILE.length),
      fc.nat(12),
      fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom(",", '"', "\n")),
    ),
  );
  fc.assert(
    fc.property(edits, (editList) => {
      const text = editList.reduce(
        (current, [index, length, insertion]) =>
          current.slice(0, index) + insertion + current.slice(index + length),
        CLEAN_FILE,
      );
      try {
        return importText(text).orders.every((order) => (order.request === null) === order.errors.length > 0);
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
