/** `keys` are values of `KeyboardEvent.key`; `hint` is what the shortcut bar prints. */
export const BOARD_SHORTCUTS = [
  { command: "selectNext", keys: ["arrowdown", "j"], hint: "↓" },
  { command: "selectPrevious", keys: ["arrowup", "k"], hint: "↑" },
  { command: "toggleChecked", keys: ["x"], hint: "X", isDispatcherOnly: true },
  { command: "assignDriver", keys: ["a"], hint: "A", isDispatcherOnly: true },
  { command: "createTransport", keys: ["n"], hint: "N", isDispatcherOnly: true },
  { command: "focusSearch", keys: ["/"], hint: "/" },
  { command: "clearSelection", keys: ["escape"], hint: "Esc" },
] as const;

export type BoardCommands = Record<(typeof BOARD_SHORTCUTS)[number]["command"], () => void>;
