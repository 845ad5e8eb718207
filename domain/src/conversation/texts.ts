import type { DeviationReason, Line, Stop, Unit } from "../model/stops";

export type TextValue =
  Text | number | { minutes: number } | { time: string; end_time?: string; time_zone: string };

/** A string is a user's own text. A key is translated on display, so a conversation can change its language. */
export type Text = string | { key: string; values: { [name: string]: TextValue } };

export function createText(key: string, values: Record<string, TextValue> = {}): Text {
  return { key, values };
}

export function describeQuantity(count: number, unit: Unit): Text {
  return createText(`quantity.${unit}`, { count });
}

export function describeSite(stop: Stop): Text {
  const site = [stop.company_name, stop.address].filter(Boolean).join(", ");
  return site || createText("detail.stopNumber", { number: stop.seq });
}

export function describeStop(stop: Stop): Text {
  return describeValue(createText(`stopKind.${stop.kind}`), describeSite(stop));
}

export function describeValue(label: Text, value: TextValue): Text {
  return createText("detail.value", { label, value });
}

export function describeWindow({ window_from, window_to, time_zone }: Stop): Text | null {
  if (window_from && window_to)
    return createText("detail.window", { time: { time: window_from, end_time: window_to, time_zone } });
  if (window_from) return createText("detail.windowFrom", { time: { time: window_from, time_zone } });
  return window_to && createText("detail.windowUntil", { time: { time: window_to, time_zone } });
}

export function describeLine(
  { description, unit, ordered_qty }: Line,
  actualQuantity: number,
  reason: DeviationReason | null,
): Text {
  const actual = describeQuantity(actualQuantity, unit);
  if (reason === null) return describeValue(description, actual);
  return createText("detail.deviation", {
    goods: description,
    actual,
    ordered: describeQuantity(ordered_qty, unit),
    reason: createText(`deviationReason.${reason}`),
  });
}
