import { useCallback, useEffect, useRef, useState, type SetStateAction } from "react";
import { readDraft, removeDraft, writeDraft } from "../services/drafts/drafts";
import { getPriorityStorage } from "../services/sync/activeEngine";
import { useProfile } from "../store/sessionStore";

interface Draft<Value> {
  value: Value;
  setValue: (action: SetStateAction<Value>) => void;
  /** Removes the stored draft. `value` stays, so that a closing screen does not flash empty. */
  clearDraft: () => Promise<void>;
  isLoaded: boolean;
}

function isUpdater<Value>(action: SetStateAction<Value>): action is (value: Value) => Value {
  return typeof action === "function";
}

/** Drafts are best-effort: when the storage fails, the form keeps its state in memory and its save reports the error. */
function logFailure(error: unknown): undefined {
  console.warn("Draft storage failed", error);
}

/** State that survives a killed app, per user and `key`. `Value` must be JSON; the files it names are kept. */
export function useDraft<Value>(key: string, initialValue: Value): Draft<Value> {
  const userId = useProfile().id;
  const [state, setState] = useState<{ key: string; value: Value } | null>(null);
  const latestState = useRef(state);
  const latestInitialValue = useRef(initialValue);

  useEffect(() => {
    latestInitialValue.current = initialValue;
  });

  useEffect(() => {
    let isActive = true;
    void readDraft<Value>(getPriorityStorage(), userId, key)
      .catch(logFailure)
      .then((draft) => {
        if (!isActive || latestState.current?.key === key) return;
        latestState.current = { key, value: draft ? draft.value : latestInitialValue.current };
        setState(latestState.current);
      });
    return () => {
      isActive = false;
    };
  }, [userId, key]);

  const setValue = useCallback(
    (action: SetStateAction<Value>) => {
      const previousValue =
        latestState.current?.key === key ? latestState.current.value : latestInitialValue.current;
      const value = isUpdater(action) ? action(previousValue) : action;
      latestState.current = { key, value };
      setState(latestState.current);
      writeDraft(getPriorityStorage(), userId, key, value).catch(logFailure);
    },
    [userId, key],
  );
  const clearDraft = useCallback(
    () => removeDraft(getPriorityStorage(), userId, key).catch(logFailure),
    [userId, key],
  );

  const isLoaded = state?.key === key;
  return { value: isLoaded ? state.value : initialValue, setValue, clearDraft, isLoaded };
}
