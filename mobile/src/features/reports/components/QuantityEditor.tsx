import type { Line } from "@tallyway/domain/model/stops";
import { useCallback, useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { QuantityEntries, QuantityEntry, QuantityErrors } from "../quantityEntries";
import QuantityRow from "./QuantityRow";

type Props = {
  lines: readonly Line[];
  value: QuantityEntries;
  onChange: (value: QuantityEntries) => void;
  errors?: QuantityErrors;
};

export default function QuantityEditor({ lines, value, onChange, errors }: Props): ReactNode {
  const styles = useStyles();
  // A stable callback lets a keystroke render one row instead of up to 200.
  const latestProps = useRef({ value, onChange });
  useLayoutEffect(() => {
    latestProps.current = { value, onChange };
  });
  const changeEntry = useCallback((lineId: string, entry: QuantityEntry): void => {
    latestProps.current.onChange({ ...latestProps.current.value, [lineId]: entry });
  }, []);

  return (
    <View style={styles.list}>
      {lines.map((line) => (
        <QuantityRow
          key={line.id}
          line={line}
          entry={value[line.id]}
          error={errors?.[line.id]}
          onChange={changeEntry}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ list: { gap: spacing.md } }));
