import type { Line, Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../../components/ui/Card";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../../theme/createStyleHook";
import LineList from "../LineList";
import StopSummary from "../stop/StopSummary";

const MAX_LINE_COUNT = 4;

type Props = { transport: Transport; stop: Stop; lines: Line[] };

export default function StopCard({ transport, stop, lines }: Props): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Card
      edgeTone={stop.id === transport.next_stop_id ? "accent" : undefined}
      onPress={() => navigation.navigate("StopDetail", { transportId: transport.id, stopId: stop.id })}
      style={styles.card}
    >
      <StopSummary transport={transport} stop={stop} hasChevron />
      {lines.length > 0 && (
        <View style={styles.lines}>
          <LineList lines={lines} maxCount={MAX_LINE_COUNT} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  card: { gap: spacing.md },
  lines: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));
