import pTimeout from "p-timeout";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Linking, Platform, View } from "react-native";
import FixedBar from "../../../components/ui/FixedBar";
import Notice from "../../../components/ui/Notice";
import Touchable from "../../../components/ui/Touchable";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import OverlayButton from "../components/OverlayButton";
import OverlayFrame from "../components/OverlayFrame";
import OverlayMessage from "../components/OverlayMessage";
import CameraPreview from "./CameraPreview";
import type { CameraHandle, CameraPreviewProps, CameraStatus } from "./cameraTypes";

const CAPTURE_TIMEOUT_MS = 15_000;
const SHUTTER_SIZE = 74;

interface Props extends Pick<CameraPreviewProps, "onBarcode"> {
  title: string;
  shutterLabel: string;
  isShutterDisabled?: boolean;
  errorMessage: string | null;
  /** Drawn over the preview. */
  overlay?: ReactNode;
  /** Between the preview and the shutter row. */
  toolbar?: ReactNode;
  shutterLeft?: ReactNode;
  shutterRight?: ReactNode;
  /** Offered when the camera is denied or unavailable. */
  fallbackActions?: ReactNode;
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** The in-app camera. The system camera is avoided, because low-memory phones kill the app behind it. */
export default function CameraCapture(props: Props): ReactElement {
  const { t } = useTranslation(["photos", "common"]);
  const styles = useStyles();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({ state: "starting" });
  const [startCount, setStartCount] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [captureState, setCaptureState] = useState<"idle" | "running" | "failed">("idle");
  const failure = status.state === "denied" || status.state === "unavailable" ? status.state : null;
  const errorMessage = captureState === "failed" ? t("camera.captureFailed") : props.errorMessage;

  async function capturePicture(): Promise<void> {
    if (!cameraRef.current) return;
    setCaptureState("running");
    try {
      await props.onCapture(
        await pTimeout(cameraRef.current.takePicture(), { milliseconds: CAPTURE_TIMEOUT_MS }),
      );
      setCaptureState("idle");
    } catch {
      setCaptureState("failed");
    }
  }

  function restartCamera(): void {
    setStatus({ state: "starting" });
    setIsTorchOn(false);
    setStartCount(startCount + 1);
  }

  const torchButton = status.state === "ready" && status.hasTorch && (
    <OverlayButton
      icon={isTorchOn ? "flashlight" : "flashlight-outline"}
      label={t(isTorchOn ? "camera.torchOff" : "camera.torchOn")}
      isHighlighted={isTorchOn}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <OverlayFrame title={props.title} headerRight={torchButton} onClose={props.onClose}>
      <View style={styles.preview}>
        <CameraPreview
          key={startCount}
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onStatusChange={setStatus}
          onBarcode={props.onBarcode}
        />
        {status.state === "starting" && (
          <ActivityIndicator aria-label={t("camera.starting")} color={CAPTURE_COLORS.foreground} />
        )}
        {status.state === "ready" && props.overlay}
        {failure && (
          <View style={styles.failure}>
            <OverlayMessage
              icon="videocam-off-outline"
              title={t(`camera.${failure}.title`)}
              message={t(`camera.${failure}.message`)}
            >
              {props.fallbackActions}
              {failure === "denied" && Platform.OS !== "web" ? (
                <OverlayButton label={t("camera.openSettings")} onPress={() => void Linking.openSettings()} />
              ) : (
                <OverlayButton label={t("common:actions.retry")} onPress={restartCamera} />
              )}
            </OverlayMessage>
          </View>
        )}
      </View>
      <FixedBar style={styles.footer}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        {!failure && props.toolbar}
        {!failure && (
          <View style={styles.shutterRow}>
            <View style={styles.shutterLeft}>{props.shutterLeft}</View>
            <Touchable
              aria-label={props.shutterLabel}
              disabled={status.state !== "ready" || captureState === "running" || props.isShutterDisabled}
              onPress={() => void capturePicture()}
              style={styles.shutterRing}
            >
              <View style={styles.shutter}>
                {captureState === "running" && <ActivityIndicator aria-hidden color={CAPTURE_COLORS.ink} />}
              </View>
            </Touchable>
            <View style={styles.shutterRight}>{props.shutterRight}</View>
          </View>
        )}
      </FixedBar>
    </OverlayFrame>
  );
}

const useStyles = createStyleHook(({ spacing, radius, sizes }) => ({
  preview: { flex: 1, justifyContent: "center", overflow: "hidden" },
  failure: { flex: 1, backgroundColor: CAPTURE_COLORS.background },
  footer: {
    width: "100%",
    maxWidth: sizes.content,
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  shutterRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shutterLeft: { flex: 1, alignItems: "flex-start" },
  shutterRight: { flex: 1, alignItems: "flex-end" },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: CAPTURE_COLORS.foreground,
    borderRadius: radius.pill,
  },
  shutter: {
    flex: 1,
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: CAPTURE_COLORS.foreground,
  },
}));
