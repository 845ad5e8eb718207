import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import IconButton from "../../../components/ui/IconButton";
import Touchable from "../../../components/ui/Touchable";
import EstimateLine from "../../location/components/EstimateLine";
import PositionAgeLine from "../../location/components/PositionAgeLine";
import type { FleetVehicle } from "../../location/hooks/useFleet";
import { useListRowStyles } from "./useListRowStyles";

type Props = FleetVehicle & {
  now: string;
  onOpen: (transportId: string) => void;
  onLocate?: (position: Coordinates) => void;
};

export default function FleetRow({ transport, position, now, onOpen, onLocate }: Props): ReactElement {
  const { t } = useTranslation("map");
  const styles = useListRowStyles();
  const { reference, destination } = transport;
  return (
    <View style={styles.divider}>
      <Touchable style={styles.row} onPress={() => onOpen(transport.id)}>
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" style={styles.title}>
              {reference}
            </AppText>
            <EstimateLine isCompact {...{ transport, position, now }} />
          </View>
          <AppText variant="small" numberOfLines={1}>
            {[transport.driver_name, transport.vehicle_plate].filter(Boolean).join(" · ") ||
              transport.carrier_name}
          </AppText>
          {destination ? (
            <AppText variant="small" color="secondaryText" numberOfLines={2}>
              {t("fleet.destination", { destination })}
            </AppText>
          ) : null}
          <PositionAgeLine position={position} now={now} />
        </View>
      </Touchable>
      {position && onLocate && (
        <IconButton
          icon="locate-outline"
          label={t("fleet.locate", { reference })}
          onPress={() => onLocate(position)}
        />
      )}
    </View>
  );
}
