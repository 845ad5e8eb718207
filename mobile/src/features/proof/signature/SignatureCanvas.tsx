import { useEffect, useRef, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import SignatureView, { type SignatureViewRef } from "react-native-signature-canvas";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import {
  MIN_POINT_DISTANCE,
  PEN_OPTIONS,
  scaleStrokes,
  type SignatureCanvasProps,
  type Stroke,
} from "./signature";

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export default function SignatureCanvas({
  signature,
  width,
  height,
  onChange,
  onScrollLockChange,
}: SignatureCanvasProps): ReactElement {
  const viewRef = useRef<SignatureViewRef>(null);
  const strokesRef = useRef<Stroke[]>([]);
  useEffect(() => () => onScrollLockChange(false), [onScrollLockChange]);

  // Also runs after iOS has terminated and reloaded the WebView's content process.
  function restoreStrokes(): void {
    if (!signature) return;
    const strokeOptions = { ...PEN_OPTIONS, color: PEN_OPTIONS.penColor, compositeOperation: "source-over" };
    viewRef.current?.fromData(
      scaleStrokes(signature, width).map((stroke) => ({ ...strokeOptions, ...stroke })),
    );
  }

  // The WebView answers in order: first `onGetData`, then `onOK`.
  function requestSignature(): void {
    onScrollLockChange(false);
    Keyboard.dismiss();
    viewRef.current?.getData();
    viewRef.current?.readSignature();
  }

  return (
    // The native touch event precedes the WebView's `onBegin`, which arrives too late to prevent a scroll.
    <View
      style={{ width, height }}
      onTouchStart={() => onScrollLockChange(true)}
      onTouchEnd={() => onScrollLockChange(false)}
      onTouchCancel={() => onScrollLockChange(false)}
    >
      <SignatureView
        ref={viewRef}
        {...PEN_OPTIONS}
        minDistance={MIN_POINT_DISTANCE}
        backgroundColor={CAPTURE_COLORS.paper}
        imageType="image/png"
        webStyle={WEB_STYLE}
        nestedScrollEnabled
        onLoadEnd={restoreStrokes}
        onEnd={requestSignature}
        onGetData={(json) => (strokesRef.current = JSON.parse(json) as Stroke[])}
        onOK={(dataUrl) =>
          onChange({ strokes: strokesRef.current, pad_width: width, image_data_url: dataUrl })
        }
      />
    </View>
  );
}
