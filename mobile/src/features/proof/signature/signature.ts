import { CAPTURE_COLORS } from "../../../theme/captureColors";

export interface Stroke {
  points: { x: number; y: number; time: number }[];
}

/** The strokes restore the pad after a rotation or a restart; the PNG is what the proof stores. */
export interface Signature {
  strokes: Stroke[];
  /** Width of the pad that the stroke coordinates refer to. The pad's aspect ratio is fixed. */
  pad_width: number;
  image_data_url: string;
}

export interface SignatureCanvasProps {
  /** Drawn when the canvas loads. The parent remounts the canvas to clear or resize it. */
  signature: Signature | null;
  width: number;
  height: number;
  onChange: (signature: Signature) => void;
  /** Asks the enclosing ScrollView to ignore the current touch. */
  onScrollLockChange: (isLocked: boolean) => void;
}

export const PEN_OPTIONS = { penColor: CAPTURE_COLORS.ink, minWidth: 1, maxWidth: 2.5, dotSize: 1.5 };

/** Movement that adds a point. A resting finger adds none, so it cannot reach the minimum point count. */
export const MIN_POINT_DISTANCE = 3;

export function countSignaturePoints(signature: Signature | null): number {
  return signature?.strokes.reduce((count, stroke) => count + stroke.points.length, 0) ?? 0;
}

export function scaleStrokes({ strokes, pad_width }: Signature, targetWidth: number): Stroke[] {
  const scale = targetWidth / pad_width;
  return strokes.map(({ points }) => ({
    points: points.map(({ x, y, time }) => ({ x: x * scale, y: y * scale, time })),
  }));
}
