import { useEffect, useImperativeHandle, useRef, type CSSProperties, type ReactElement } from "react";
import { drawOnCanvas, encodeCanvas } from "../files/canvas";
import { getPhotoSize } from "../files/photoEncoding";
import type { CameraPreviewProps } from "./cameraTypes";
import { decodeBarcodes, loadZxingReader } from "./zxingReader";

// The MediaStream Image Capture members that TypeScript's DOM library lacks.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

const MIN_BARCODE_DELAY_MS = 500;
/** Decoding blocks the main thread, so the delay grows with it and keeps a slow phone's shutter responsive. */
const DELAY_TO_DECODE_RATIO = 4;
const VIDEO_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};

/** Asynchronous, so that the missing `mediaDevices` of an insecure origin is a rejection too. */
async function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", width: { ideal: 1920 }, height: { ideal: 1440 } },
  });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function hasTorch(track: MediaStreamTrack | undefined): boolean {
  return Boolean(track?.getCapabilities?.().torch);
}

function drawFrame(video: HTMLVideoElement): CanvasRenderingContext2D {
  return drawOnCanvas(video, getPhotoSize({ width: video.videoWidth, height: video.videoHeight }));
}

async function watchBarcodes(
  video: HTMLVideoElement,
  onBarcode: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  let delayMs = MIN_BARCODE_DELAY_MS;
  while (!signal.aborted) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal.aborted || video.videoWidth === 0) continue;
    await loadZxingReader();
    const startedAt = performance.now();
    const frame = drawFrame(video);
    const barcodes = await decodeBarcodes(frame.getImageData(0, 0, frame.canvas.width, frame.canvas.height));
    delayMs = Math.max(MIN_BARCODE_DELAY_MS, (performance.now() - startedAt) * DELAY_TO_DECODE_RATIO);
    if (!signal.aborted) barcodes.forEach((barcode) => onBarcode(barcode));
  }
}

export default function CameraPreview({
  ref,
  isTorchOn,
  onStatusChange,
  onBarcode,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const trackRef = useRef<MediaStreamTrack>(undefined);

  useEffect(() => {
    const controller = new AbortController();
    openStream().then(
      (stream) => {
        if (controller.signal.aborted || !videoRef.current) return stopStream(stream);
        controller.signal.addEventListener("abort", () => stopStream(stream));
        trackRef.current = stream.getVideoTracks()[0];
        trackRef.current?.addEventListener("ended", () => onStatusChange({ state: "unavailable" }));
        videoRef.current.srcObject = stream;
      },
      (error: unknown) => {
        const isDenied = error instanceof DOMException && error.name === "NotAllowedError";
        if (!controller.signal.aborted) onStatusChange({ state: isDenied ? "denied" : "unavailable" });
      },
    );
    return () => controller.abort();
  }, [onStatusChange]);

  useEffect(() => {
    const track = trackRef.current;
    if (!track || !hasTorch(track)) return;
    track
      .applyConstraints({ advanced: [{ torch: isTorchOn }] })
      .catch(() => onStatusChange({ state: "ready", hasTorch: false }));
  }, [isTorchOn, onStatusChange]);

  useEffect(() => {
    if (!onBarcode || !videoRef.current) return;
    const controller = new AbortController();
    // Without the decoder, which is downloaded on first use, capturing and typing still work.
    watchBarcodes(videoRef.current, onBarcode, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [onBarcode]);

  useImperativeHandle(ref, () => ({
    async takePicture(): Promise<string> {
      if (!videoRef.current?.videoWidth) throw new Error("takePicture requires a playing video");
      return URL.createObjectURL(await encodeCanvas(drawFrame(videoRef.current).canvas, 0.95));
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={() => onStatusChange({ state: "ready", hasTorch: hasTorch(trackRef.current) })}
    />
  );
}
