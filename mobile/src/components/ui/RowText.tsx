import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

type Props = { label: string; description?: string };

export default function RowText({ label, description }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <AppText style={styles.label}>{label}</AppText>
      {description ? (
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 }, label: { fontWeight: "600" } });
