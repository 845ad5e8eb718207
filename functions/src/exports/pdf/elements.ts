import type { Content, ContentText, Style } from "pdfmake/interfaces";
import { CELL_PADDING, COLORS, CONTENT_WIDTH, GAP, TEXT_STYLES, TONES, type Tone } from "./theme";

const EMPTY_VALUE = "–";

/**
 * Collapses white space, so that the length limit of a user's text also bounds its height: pdfmake drops
 * an unbreakable block that is taller than a page. Roboto has no glyph for U+202F, which `Intl` emits.
 */
export function buildText(
  text: string | null,
  variant: keyof typeof TEXT_STYLES = "body",
  style: Style = {},
): ContentText {
  const normalizedText = text?.replaceAll("\u202F", "\u00A0").replace(/[\p{Cc}\p{Zl}\p{Zp} ]+/gu, " ");
  return { text: normalizedText || EMPTY_VALUE, ...TEXT_STYLES[variant], ...style };
}

export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** A falsy entry of `blocks` is a part that does not apply. */
export function buildStack(blocks: (Content | null | undefined | false)[]): { stack: Content[] } {
  return { stack: blocks.flatMap((block) => (block ? [block] : [])) };
}

export function buildField(
  label: string,
  value: string | null,
  variant: keyof typeof TEXT_STYLES = "strong",
): Content {
  return buildStack([buildText(label, "caption"), buildText(value, variant)]);
}

interface TableOptions {
  hasHeader?: boolean;
  /** Fills the table instead of drawing a line below each row. */
  tone?: Tone;
}

/** `shares` are the relative column widths. Fixed widths make pdfmake wrap a word that is wider than its column. */
export function buildTable(
  shares: number[],
  rows: Content[][],
  { hasHeader = false, tone }: TableOptions = {},
): Content {
  const shareWidth = CONTENT_WIDTH / shares.reduce((total, share) => total + share);
  return {
    table: {
      widths: shares.map((share) => share * shareWidth - 2 * CELL_PADDING),
      body: rows,
      dontBreakRows: true,
      ...(hasHeader && { headerRows: 1, keepWithHeaderRows: 1 }),
    },
    layout: {
      hLineWidth: (lineIndex) => (tone || lineIndex === 0 ? 0 : 0.75),
      hLineColor: COLORS.hairline,
      vLineWidth: () => 0,
      fillColor: tone && TONES[tone].fillColor,
      paddingLeft: () => CELL_PADDING,
      paddingRight: () => CELL_PADDING,
      paddingTop: () => (tone ? 7 : 5),
      paddingBottom: () => (tone ? 6 : 4),
    },
  };
}

/** `head` stays on one page; `body` can continue on the next. */
export interface Block {
  head: Content[];
  body: Content[];
}

/** Keeps `title` on the page of the first block. Returns nothing for empty `blocks`. */
export function buildSection(title: string, blocks: Block[]): Content[] {
  return blocks.flatMap(({ head, body }, index) => [
    {
      ...buildStack([index === 0 && buildText(title, "heading", { marginBottom: 6 }), ...head]),
      unbreakable: true,
      marginTop: 2 * GAP,
    },
    ...body,
  ]);
}
