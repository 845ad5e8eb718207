import { useCallback, useEffect, useState } from "react";
import { resolveMediaUrl, type MediaSource } from "../services/media/mediaAccess";
import { useIsOnline } from "../store/networkStore";

interface MediaUrl {
  /** `pending`: the file is not on this device, and its author has not uploaded it yet. */
  status: "loading" | "ready" | "pending" | "error";
  url: string | null;
}

/** Returns a URL of the file: this device's copy if there is one, otherwise the server's. */
export function useMediaUrl({ local_uri, remote_key }: MediaSource): MediaUrl & { retryLoading: () => void } {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<MediaUrl & { fileId: string }>();
  // Stays the same when the upload finishes, so that a displayed image does not flicker.
  const fileId = `${attemptCount}:${local_uri || remote_key}`;

  useEffect(() => {
    let isActive = true;
    resolveMediaUrl({ local_uri, remote_key }).then(
      (url) => isActive && setResult({ fileId, url, status: url ? "ready" : "pending" }),
      () =>
        isActive &&
        setResult((previous) =>
          previous?.fileId === fileId && previous.url ? previous : { fileId, url: null, status: "error" },
        ),
    );
    return () => {
      isActive = false;
    };
  }, [fileId, local_uri, remote_key, isOnline]);

  const retryLoading = useCallback(() => setAttemptCount((count) => count + 1), []);
  const { status, url } = result?.fileId === fileId ? result : ({ status: "loading", url: null } as const);
  return { status, url, retryLoading };
}
