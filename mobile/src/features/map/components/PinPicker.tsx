import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../../../components/ui/IconButton";
import TextField from "../../../components/ui/TextField";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { MapMarker } from "../canvas/canvasTypes";
import { formatCoordinates, parseCoordinates } from "../coordinateText";
import { useMapCamera } from "../hooks/useMapCamera";
import DotPin from "./DotPin";
import MapFrame from "./MapFrame";

const MAP_HEIGHT = 300;
const TYPED_POSITION_ZOOM = 13;

type Props = {
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
  /** What the map shows first while there is no `value`. */
  nearby?: readonly Coordinates[];
};

/** Sets a position by tapping the map or by typing, which also works by keyboard and without a map. */
export default function PinPicker({ value, onChange, nearby = [] }: Props): ReactElement {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const [initialPoints] = useState(value ? [value] : nearby);
  const [typedText, setTypedText] = useState<string | null>(null);
  const controller = useMapCamera(initialPoints);
  const markers: MapMarker[] = value
    ? [
        {
          id: "pin",
          position: value,
          label: t("picker.pin"),
          content: <DotPin />,
          contentKey: "pin",
          anchor: "center",
          zIndex: 1,
        },
      ]
    : [];

  function selectPosition(position: Coordinates | null): void {
    setTypedText(null);
    onChange(position && parseCoordinates(formatCoordinates(position)));
  }

  function handleTextChange(text: string): void {
    setTypedText(text);
    const position = parseCoordinates(text);
    if (position || text.trim() === "") onChange(position);
    if (position) controller.moveCamera({ center: position, zoom: TYPED_POSITION_ZOOM });
  }

  return (
    <View style={styles.picker}>
      <MapFrame controller={controller} markers={markers} cardHeight={MAP_HEIGHT} onPress={selectPosition} />
      <TextField
        label={t("picker.label")}
        hint={t("picker.hint")}
        error={typedText?.trim() && !parseCoordinates(typedText) ? t("picker.invalid") : undefined}
        value={typedText ?? (value ? formatCoordinates(value) : "")}
        onChangeText={handleTextChange}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        maxLength={60}
        accessory={
          value && <IconButton icon="close" label={t("picker.remove")} onPress={() => selectPosition(null)} />
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ picker: { gap: spacing.md } }));
