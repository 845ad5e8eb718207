import { useState } from "react";
import { showToast } from "../../../components/feedback/toast";
import { describeServerError } from "../describeServerError";

interface ServerAction {
  /** Runs `action` and reports its rejection to the user. Never rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** With `errorDisplay` "inline" the caller renders `errorMessage`, as a sheet must, since it covers toasts. */
export function useServerAction(errorDisplay: "inline" | "toast"): ServerAction {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const runAction = async (action: () => Promise<unknown>): Promise<void> => {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      const message = describeServerError(error);
      if (errorDisplay === "toast") showToast({ message, tone: "danger" });
      else setErrorMessage(message);
    } finally {
      setIsPending(false);
    }
  };
  return { runAction, isPending, errorMessage };
}
