import { referenceSchema } from "@tallyway/domain/model/common";
import type { Unit } from "@tallyway/domain/model/stops";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { ScanTarget } from "@tallyway/domain/scan/resolveScanTarget";
import { scannedTransportSchema, type ScannedTransport } from "@tallyway/domain/transports/scannedTransport";
import { parseQuantityText } from "../reports/quantityEntries";

export interface ScanDraft {
  pages: ReportFile[];
  reference: string;
  principal_id: string | null;
  pickup_address: string;
  delivery_address: string;
  goods_description: string;
  goods_quantity: string;
  goods_unit: Unit;
}

export const EMPTY_SCAN_DRAFT: ScanDraft = {
  pages: [],
  reference: "",
  principal_id: null,
  pickup_address: "",
  delivery_address: "",
  goods_description: "",
  goods_quantity: "",
  goods_unit: "pallets",
};

export type ScanErrors = Partial<
  Record<"reference" | "principal" | "goodsDescription" | "goodsQuantity", boolean>
>;

function hasGoods(draft: ScanDraft): boolean {
  return `${draft.goods_description}${draft.goods_quantity}`.trim() !== "";
}

export function hasOrderDetails(draft: ScanDraft): boolean {
  return hasGoods(draft) || `${draft.pickup_address}${draft.delivery_address}`.trim() !== "";
}

export function isScanDraftEmpty(draft: ScanDraft): boolean {
  return draft.pages.length === 0 && draft.reference.trim() === "" && !hasOrderDetails(draft);
}

export function findScanErrors(draft: ScanDraft, target: ScanTarget): ScanErrors {
  const needsGoods = target.matchingTransport === null && hasGoods(draft);
  return {
    reference: !referenceSchema.safeParse(draft.reference).success,
    principal: target.principalId === null,
    goodsDescription: needsGoods && draft.goods_description.trim() === "",
    goodsQuantity: needsGoods && parseQuantityText(draft.goods_quantity) === null,
  };
}

/** Throws unless `findScanErrors` reports none. */
export function buildScannedTransport(
  draft: ScanDraft,
  target: ScanTarget,
  createId: () => string,
): ScannedTransport {
  const goods = {
    description: draft.goods_description,
    ordered_qty: parseQuantityText(draft.goods_quantity),
    unit: draft.goods_unit,
  };
  return scannedTransportSchema.parse({
    id: createId(),
    principal_id: target.principalId,
    reference: draft.reference,
    pickup: { id: createId(), address: draft.pickup_address },
    delivery: { id: createId(), address: draft.delivery_address },
    goods: hasGoods(draft) ? goods : null,
  });
}
