import { createContext, useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { create } from "zustand";
import { MaxFontScaleContext } from "../../theme/maxFontScale";

type Props = { label: string; isTransparent?: boolean; onClose: () => void; children: ReactNode };

/** Mounted modals, oldest first. `parentId` is the enclosing modal. */
const useModalStore = create<{ modals: { id: string; parentId: string | null }[] }>(() => ({ modals: [] }));
const ParentIdContext = createContext<string | null>(null);

/**
 * A separate native window with its own safe area. An iOS view controller presents one modal and silently
 * drops a second, so there a modal waits until the earlier ones with the same parent have closed.
 */
export default function AppModal({ label, isTransparent, onClose, children }: Props): ReactElement | null {
  const id = useId();
  const parentId = useContext(ParentIdContext);
  const isFirst = useModalStore(
    ({ modals }) => (modals.find((modal) => modal.parentId === parentId)?.id ?? id) === id,
  );
  useLayoutEffect(() => {
    useModalStore.setState(({ modals }) => ({ modals: [...modals, { id, parentId }] }));
    return () =>
      useModalStore.setState(({ modals }) => ({ modals: modals.filter((modal) => modal.id !== id) }));
  }, [id, parentId]);

  if (Platform.OS === "ios" && !isFirst) return null;
  return (
    <Modal
      aria-label={label}
      transparent={isTransparent}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <ParentIdContext value={id}>
        {/* A modal that opens from a FixedBar must not inherit its limit. */}
        <MaxFontScaleContext value={undefined}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </MaxFontScaleContext>
      </ParentIdContext>
    </Modal>
  );
}
