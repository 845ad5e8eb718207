import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import Card from "./Card";

/** A card whose children are separated by hairlines. */
export default function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: 0, padding: 0, overflow: "hidden" },
  // The negative margin hides the first divider, and that of a child that renders nothing.
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
