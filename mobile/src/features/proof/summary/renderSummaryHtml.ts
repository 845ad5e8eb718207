import type { ProofSummary, ProofSummaryLine } from "@tallyway/domain/proof/buildProofSummary";
import { htmlEscape } from "escape-goat";
import type { TFunction } from "i18next";
import type { Formatters } from "../../../i18n/createFormatters";

export interface SummaryLocale {
  t: TFunction<["proof", "common"]>;
  format: Formatters;
}

/** A label and its lines of text. Empty lines are dropped, and so is a field without any. */
type Field = [label: string, ...lines: (string | null | false)[]];

const FULL_DATE_TIME = {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "2-digit",
  minute: "2-digit",
} as const;

const STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; background: #fff; color: #1f2933; font: 14px/1.4 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 24px; padding-bottom: 12px; border-bottom: 3px solid #0b1f3a; }
  h1, header strong { margin: 0; color: #0b1f3a; font-size: 26px; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px 20px; margin: 0; padding: 16px 0; border-bottom: 1px solid #e2e8f0; }
  dt, th { color: #56606b; font-size: 11px; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
  dd { margin: 0; white-space: pre-wrap; }
  table { width: 100%; margin-top: 12px; border-collapse: collapse; }
  th, td { padding: 8px 16px 8px 0; border-bottom: 1px solid #e2e8f0; text-align: left; vertical-align: top; }
  tr, section { break-inside: avoid; }
  section { display: flex; align-items: flex-start; gap: 20px; }
  section dl { flex: 1; border: 0; }
  section img { width: 320px; margin-top: 16px; border: 1px solid #7b8794; border-radius: 8px; }
  footer { margin-top: 20px; color: #56606b; font-size: 11px; }
  .single { grid-template-columns: 1fr; }
  .quantity { text-align: right; white-space: nowrap; }
  .reason { white-space: nowrap; }
  .deviation td:nth-child(n + 3) { color: #b42318; font-weight: 700; }
`;

function renderFields(fields: Field[], className = ""): string {
  const items = fields.map(([label, ...lines]) => {
    const text = lines.filter(Boolean).join("\n");
    return text && htmlEscape`<div><dt>${label}</dt><dd>${text}</dd></div>`;
  });
  return `<dl class="${className}">${items.join("")}</dl>`;
}

function renderLine(line: ProofSummaryLine, { t, format }: SummaryLocale): string {
  const reason = line.deviation_reason ? t(`common:deviationReason.${line.deviation_reason}`) : "";
  const percent =
    reason && line.deviation_percent !== null ? format.formatSignedPercent(line.deviation_percent) : "";
  return htmlEscape`<tr class="${reason && "deviation"}">
    <td>${line.description}</td>
    <td class="quantity">${format.formatQuantity(line.ordered_qty, line.unit)}</td>
    <td class="quantity">${format.formatQuantity(line.actual_qty, line.unit)}</td>
    <td class="reason">${reason} ${percent}</td>
  </tr>`;
}

function renderLines(lines: ProofSummaryLine[], locale: SummaryLocale): string {
  const { t } = locale;
  if (lines.length === 0) return renderFields([[t("summary.goods"), t("quantities.empty")]], "single");
  const header = htmlEscape`<tr>
    <th>${t("summary.goods")}</th>
    <th class="quantity">${t("summary.ordered")}</th>
    <th class="quantity">${t("summary.actual")}</th>
    <th class="reason">${t("summary.deviation")}</th>
  </tr>`;
  return `<table><thead>${header}</thead><tbody>${lines.map((line) => renderLine(line, locale)).join("")}</tbody></table>`;
}

function getPartyFields({ transport }: ProofSummary, { t }: SummaryLocale): Field[] {
  return [
    [t("summary.principal"), transport.principal_name],
    [t("summary.carrier"), transport.carrier_name],
    [t("common:role.driver"), transport.driver_name, transport.vehicle_plate],
  ];
}

function getStopFields(
  { stop, stop_count, proof, waiting_time }: ProofSummary,
  { t, format }: SummaryLocale,
): Field[] {
  // Unlike a screen, a document is read years later, so each time carries its full date.
  const dateTimeFormat = new Intl.DateTimeFormat(format.locale, {
    ...FULL_DATE_TIME,
    timeZone: stop.time_zone,
  });
  const formatTime = (time: string | null): string | null => time && dateTimeFormat.format(new Date(time));
  return [
    [
      t("summary.stop", { number: stop.seq, total: stop_count }),
      stop.company_name,
      stop.address || t("summary.noAddress"),
    ],
    [
      t("summary.window"),
      stop.window_from && t("summary.windowFrom", { time: formatTime(stop.window_from) }),
      stop.window_to && t("summary.windowTo", { time: formatTime(stop.window_to) }),
    ],
    [t("summary.customerReference"), stop.customer_reference],
    [t("summary.arrived"), formatTime(stop.arrived_at)],
    [t("summary.signedAt"), formatTime(proof.signed_at)],
    [
      t("summary.waitingTime"),
      waiting_time ? format.formatDuration(waiting_time.minutes) : t("summary.noArrival"),
      waiting_time !== null && waiting_time.is_late_arrival && t("summary.lateArrival"),
      waiting_time !== null && waiting_time.is_entered_by_dispatcher && t("summary.enteredByDispatcher"),
    ],
  ];
}

function getSignerFields({ proof, stamp_distance_m }: ProofSummary, { t, format }: SummaryLocale): Field[] {
  const { lat, lng, accuracy_m } = proof;
  return [
    [t("summary.signedBy"), proof.signer_name, t(`common:signerRole.${proof.signer_role}`)],
    [
      t("summary.position"),
      lat !== null && lng !== null ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : t("common:noPosition"),
      accuracy_m !== null && t("summary.accuracy", { distance: format.formatDistance(accuracy_m) }),
      stamp_distance_m !== null &&
        t("summary.distance", { distance: format.formatDistance(stamp_distance_m) }),
    ],
  ];
}

/** Returns a self-contained HTML document. Every value in it is escaped. */
export function renderSummaryHtml(
  summary: ProofSummary,
  signatureDataUrl: string,
  locale: SummaryLocale,
): string {
  const { t, format } = locale;
  const { transport, stop, proof } = summary;
  const title = t(`common:proofKind.${proof.kind}`);
  return [
    htmlEscape`<!doctype html><html lang="${format.locale}"><head><meta charset="utf-8"><title>${title} ${transport.reference}</title>`,
    `<meta name="viewport" content="width=device-width, initial-scale=1"><style>${STYLE}</style></head><body>`,
    htmlEscape`<header><h1>${title}</h1><strong>${transport.reference}</strong></header>`,
    renderFields(getPartyFields(summary, locale)),
    renderFields(getStopFields(summary, locale)),
    renderLines(summary.lines, locale),
    renderFields([[t("summary.remarks"), proof.remarks ?? t("summary.noRemarks")]], "single"),
    `<section>${renderFields(getSignerFields(summary, locale), "single")}`,
    htmlEscape`<img src="${signatureDataUrl}" alt="${t("signature.label")}"></section>`,
    htmlEscape`<footer>${t("summary.footer", { timeZone: stop.time_zone })}</footer></body></html>`,
  ].join("");
}
