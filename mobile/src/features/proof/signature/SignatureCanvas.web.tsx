import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import SignaturePad from "signature_pad";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { MIN_POINT_DISTANCE, PEN_OPTIONS, scaleStrokes, type SignatureCanvasProps } from "./signature";

/** Fixed, so that the stored image has print quality on any display. */
const PIXEL_RATIO = 2;

export default function SignatureCanvas({
  signature,
  width,
  height,
  onChange,
}: SignatureCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const restoreStrokes = useEffectEvent((pad: SignaturePad): void => {
    if (!signature) return;
    pad.fromData(
      scaleStrokes(signature, width).map(({ points }) => ({
        ...PEN_OPTIONS,
        velocityFilterWeight: pad.velocityFilterWeight,
        compositeOperation: pad.compositeOperation,
        points: points.map((point) => ({ ...point, pressure: 0 })),
      })),
    );
  });

  const reportSignature = useEffectEvent((pad: SignaturePad): void =>
    onChange({ strokes: structuredClone(pad.toData()), pad_width: width, image_data_url: pad.toDataURL() }),
  );

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    canvas.getContext("2d")?.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, 0, 0);
    // SignaturePad sets `touch-action: none`, so a stroke never scrolls the page and needs no scroll lock.
    const pad = new SignaturePad(canvas, {
      ...PEN_OPTIONS,
      minDistance: MIN_POINT_DISTANCE,
      backgroundColor: CAPTURE_COLORS.paper,
      throttle: 0,
    });
    restoreStrokes(pad);
    pad.addEventListener("endStroke", () => reportSignature(pad));
    return () => pad.off();
  }, [width, height]);

  return (
    <canvas
      ref={canvasRef}
      width={width * PIXEL_RATIO}
      height={height * PIXEL_RATIO}
      style={{ width, height }}
    />
  );
}
