import type { TransportBundle } from "@tallyway/domain/model/transports";
import AppText from "@tallyway/mobile/src/components/ui/AppText";
import Button from "@tallyway/mobile/src/components/ui/Button";
import IconButton from "@tallyway/mobile/src/components/ui/IconButton";
import { useLatestPosition } from "@tallyway/mobile/src/features/location/hooks/useLatestPosition";
import { useAssignedTransports } from "@tallyway/mobile/src/hooks/useAssignedTransports";
import { createStyleHook } from "@tallyway/mobile/src/theme/createStyleHook";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { startTruck, stopTruck } from "./truckSimulation";
import { toggleTruckPanel, useTruckStore } from "./truckStore";

function StartButton({ bundle }: { bundle: TransportBundle }): ReactElement {
  const lastPosition = useLatestPosition(bundle.transport);
  return (
    <Button label={`Drive ${bundle.transport.reference}`} onPress={() => startTruck(bundle, lastPosition)} />
  );
}

export default function TruckPanel(): ReactElement {
  const styles = useStyles();
  const { fix, statusText } = useTruckStore();
  const bundles = [...useAssignedTransports().bundles].sort((left, right) =>
    left.transport.scheduled_at.localeCompare(right.transport.scheduled_at),
  );
  const bundle =
    bundles.find(({ transport }) => transport.status === "in_progress") ??
    bundles.find(({ transport }) => transport.status === "accepted");
  return (
    <SafeAreaView edges={["top"]} role="region" aria-label="Simulated truck" style={styles.panel}>
      <View style={styles.text}>
        <AppText variant="smallStrong">Simulated truck</AppText>
        <AppText variant="caption">{bundle ? statusText : "Accept a transport as its driver first."}</AppText>
      </View>
      {fix ? (
        <Button variant="secondary" label="Stop" onPress={() => stopTruck()} />
      ) : (
        bundle && <StartButton bundle={bundle} />
      )}
      <IconButton icon="close" label="Hide the simulated truck" onPress={toggleTruckPanel} />
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.neutralTint,
  },
  text: { flex: 1 },
}));
