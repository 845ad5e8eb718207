import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { confirmDiscard } from "../components/feedback/confirmDiscard";

/** Asks before leaving the screen while `isDirty`. Call the returned function before leaving after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== "web") return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [isDirty]);

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
