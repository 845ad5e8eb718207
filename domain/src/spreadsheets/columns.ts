import { stopKindSchema, unitSchema } from "../model/stops";
import { createKeywordLookup, getCellText, isEmptyRow, type Cell, type Sheet } from "./sheet";

/** One row is one line of goods at one stop. */
export const IMPORT_FIELDS = [
  "reference",
  "external_id",
  "seq",
  "kind",
  "company_name",
  "address",
  "postcode",
  "city",
  "country",
  "window_from",
  "window_to",
  "description",
  "ordered_qty",
  "unit",
  "customer_reference",
  "contact_phone",
  "instructions",
  "date",
  "time_zone",
  "lat",
  "lng",
  "stop_external_id",
  "line_external_id",
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

const REQUIRED_FIELDS: ImportField[] = ["reference", "kind", "address"];
const MAX_HEADER_CANDIDATE_COUNT = 30;

const findField = createKeywordLookup(IMPORT_FIELDS, {
  reference:
    "ref|transport|transport reference|transport no|transport number|load|load no|load number|shipment|shipment number|referenz|transportnummer|referentie|referencja|referință|referencia|номер|numer referencyjny",
  external_id:
    "order id|order|order no|order number|auftrag|auftragsnummer|ordernummer|commande|zlecenie|comandă|pedido|замовлення|id de commande|id zlecenia|id comandă|id de pedido|id замовлення",
  seq: "stop|stop seq|stop no|stop number|sequence|stopp|reihenfolge|volgorde|arrêt|kolejność|oprire|parada|зупинка|stoppnummer|stopnummer|numéro d’arrêt|numer punktu|număr oprire|número de parada|номер зупинки",
  kind: "type|stop type|stop kind|action|activity|art|typ|soort|rodzaj|tip|tipo|тип|stoppart|soort stop|type d’arrêt|rodzaj punktu|tip oprire|tipo de parada|тип зупинки",
  company_name: "company|name|site|firma|bedrijf|société|empresa|компанія",
  address: "street|street address|adresse|anschrift|straße|strasse|adres|straat|adresă|dirección|адреса",
  postcode:
    "postal code|zip|zip code|plz|postleitzahl|code postal|kod pocztowy|cod poștal|código postal|індекс",
  city: "town|ort|stadt|plaats|ville|miasto|oraș|ciudad|місто|miejscowość|localitate|localidad",
  country: "land|pays|kraj|țară|país|країна",
  window_from:
    "from|window start|earliest|time from|von|zeitfenster von|van|début|od|de la|desde|з|tijdvenster van|début du créneau|okno od|început interval|inicio de franja|початок вікна",
  window_to:
    "to|until|window end|latest|time to|bis|zeitfenster bis|tot|fin|do|până la|hasta|до|tijdvenster tot|fin du créneau|okno do|sfârșit interval|fin de franja|кінець вікна",
  description:
    "goods|goods description|item|product|ware|waren|artikel|goederen|marchandise|towar|marfă|mercancía|вантаж|товар",
  ordered_qty:
    "quantity|qty|ordered|ordered quantity|menge|anzahl|aantal|quantité|ilość|cantitate|cantidad|кількість",
  unit: "uom|units|einheit|eenheid|unité|jednostka|unitate|unidad|одиниця",
  customer_reference:
    "customer ref|po|po number|kundenreferenz|klantreferentie|référence client|referencja klienta|referință client|referencia del cliente|референс клієнта",
  contact_phone: "phone|telephone|tel|telefon|telefoon|teléfono|телефон",
  instructions:
    "notes|note|remarks|hinweise|bemerkung|instructies|uwagi|instrucțiuni|instrucciones|примітки|consignes|instrukcje|вказівки",
  date: "day|datum|data|fecha|дата",
  time_zone: "tz|zeitzone|tijdzone|fuseau horaire|strefa czasowa|fus orar|zona horaria|часовий пояс",
  lat: "latitude|breitengrad|breedtegraad|szerokość geograficzna|latitudine|latitud|широта",
  lng: "lon|long|longitude|längengrad|lengtegraad|długość geograficzna|longitudine|longitud|довгота",
  stop_external_id: "stop id|stopp-id|id d’arrêt|id punktu|id oprire|id de parada|id зупинки",
  line_external_id: "line id|positions-id|regel-id|id de ligne|id pozycji|id linie|id de línea|id позиції",
});

export const findStopKind = createKeywordLookup(stopKindSchema.options, {
  pickup:
    "pu|p|load|loading|collect|collection|abholung|laden|beladung|ophalen|enlèvement|chargement|załadunek|încărcare|recogida|carga|завантаження",
  delivery:
    "del|d|deliver|unload|unloading|drop|drop off|lieferung|zustellung|entladen|entladung|lossen|levering|livraison|rozładunek|dostawa|livrare|descărcare|entrega|descarga|доставка|розвантаження",
});

export const findUnit = createKeywordLookup(unitSchema.options, {
  pcs: "pc|piece|pieces|ea|each|stk|stück|st|stuks|szt|buc|uds|шт",
  pallets: "pallet|pal|plt|plts|palette|paletten|palettes|paleta|palety|paleți|palés|палети",
  kg: "kgs|kilo|kilogram|kilograms|kilogramm|кг",
  m3: "cbm|м3",
});

export interface SheetLayout {
  headerRowIndex: number;
  /** The field of each column; null ignores the column. */
  fields: (ImportField | null)[];
}

export function countKnownHeaders(row: readonly Cell[]): number {
  return new Set(row.flatMap((cell) => findField(cell) ?? [])).size;
}

/** The header is the early row with the most known names, or else the first of the widest rows. */
export function detectLayout({ rows }: Pick<Sheet, "rows">): SheetLayout {
  let header = { index: 0, score: -1 };
  let candidateCount = 0;
  for (const [index, row] of rows.entries()) {
    if (isEmptyRow(row)) continue;
    if (++candidateCount > MAX_HEADER_CANDIDATE_COUNT) break;
    const knownCount = countKnownHeaders(row);
    const score = (knownCount > 1 ? knownCount * 1000 : 0) + row.filter(getCellText).length;
    if (score > header.score) header = { index, score };
  }
  return {
    headerRowIndex: header.index,
    fields: (rows[header.index] ?? []).map((cell) => findField(cell) ?? null),
  };
}

export function listMissingFields({ fields }: SheetLayout): ImportField[] {
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

export function listRepeatedFields({ fields }: SheetLayout): ImportField[] {
  return IMPORT_FIELDS.filter((field) => fields.indexOf(field) !== fields.lastIndexOf(field));
}
