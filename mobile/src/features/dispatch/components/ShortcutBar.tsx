import type { ReactNode } from "react";
import type { BoardCommands } from "../boardShortcuts";

export interface ShortcutBarProps {
  commands: BoardCommands;
  isDispatcher: boolean;
}

/** Android and iOS deliver no key events outside text fields, so only the web has shortcuts. */
export default function ShortcutBar(_props: ShortcutBarProps): ReactNode {
  return null;
}
