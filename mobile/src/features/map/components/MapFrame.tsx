import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";
import EmptyState from "../../../components/ui/EmptyState";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { MapMarker } from "../canvas/canvasTypes";
import type { MapCameraController } from "../hooks/useMapCamera";
import { useMapCanvas } from "../hooks/useMapCanvas";

const NO_PATH: readonly Coordinates[] = [];

type Props = {
  controller: MapCameraController;
  markers: readonly MapMarker[];
  path?: readonly Coordinates[];
  isMovable?: boolean;
  /** Gives the map this height and a card's border, where it would otherwise fill its parent. */
  cardHeight?: number;
  onPress?: (coordinates: Coordinates) => void;
};

/** The map with its controls and its loading and failure states. */
export default function MapFrame({
  controller,
  markers,
  path = NO_PATH,
  isMovable = true,
  cardHeight,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const styles = useStyles();
  const { Canvas, hasFailed, reportFailure, retryLoading } = useMapCanvas();
  const { camera, changeZoom, moveCamera, handleLayout, handleCameraChange } = controller;
  const sizeStyle: StyleProp<ViewStyle> = cardHeight ? [styles.card, { height: cardHeight }] : styles.fill;
  return (
    <View role="group" aria-label={t("title")} style={[styles.frame, sizeStyle]} onLayout={handleLayout}>
      {hasFailed && (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.failure}>
          <EmptyState
            icon="map-outline"
            message={t("unavailable")}
            actionLabel={t("common:actions.retry")}
            onAction={retryLoading}
          />
        </ScrollView>
      )}
      {!hasFailed && !Canvas && <LoadingState />}
      {Canvas && camera && (
        <Canvas
          {...{ camera, markers, path, isMovable, onPress }}
          onCameraChange={handleCameraChange}
          onError={reportFailure}
        />
      )}
      {Canvas && isMovable && (
        <View style={styles.controls}>
          <IconButton variant="outlined" icon="add" label={t("zoomIn")} onPress={() => changeZoom(1)} />
          <IconButton variant="outlined" icon="remove" label={t("zoomOut")} onPress={() => changeZoom(-1)} />
          <IconButton
            variant="outlined"
            icon="scan-outline"
            label={t("showAll")}
            onPress={() => moveCamera(null)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  frame: { overflow: "hidden", backgroundColor: colors.neutralTint },
  fill: { flex: 1 },
  card: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  failure: { flexGrow: 1 },
  controls: { position: "absolute", top: spacing.sm, right: spacing.sm, gap: spacing.xs },
}));
