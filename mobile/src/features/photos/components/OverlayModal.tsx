import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen modal. It is a separate native window, so it measures its own safe area. */
export default function OverlayModal({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
