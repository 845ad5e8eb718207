import { dequal } from "dequal";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Checkbox from "../../../components/ui/Checkbox";
import Touchable from "../../../components/ui/Touchable";
import { createStyleHook } from "../../../theme/createStyleHook";
import { getTransportTone } from "../../../theme/statusTones";
import { useTheme } from "../../../theme/useTheme";
import { listUnresolvedItems, type BoardRowData } from "../boardRows";
import { usePredictedTransport } from "../hooks/usePredictedTransport";
import BoardRowCells from "./BoardRowCells";
import TransportAttentionEntry from "./TransportAttentionEntry";
import { useColumnStyles, type RowLayout } from "./useColumnStyles";

interface Props {
  row: BoardRowData;
  layout: RowLayout;
  isSelected: boolean;
  isChecked: boolean;
  /** Lists each attention item with its fix, in place of the one-line summary. */
  showsFixes: boolean;
  onOpen: (transportId: string) => void;
  /** Omitted for stakeholders. */
  onToggleChecked?: (transportId: string) => void;
}

function BoardRow({
  row,
  layout,
  isSelected,
  isChecked,
  showsFixes,
  onOpen,
  onToggleChecked,
}: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const columns = useColumnStyles();
  const { tones } = useTheme();
  const transport = usePredictedTransport(row.transport);
  const { attentionItems } = row;
  const openTransport = (): void => onOpen(transport.id);
  return (
    <View
      role="group"
      aria-label={transport.reference}
      style={[
        styles.row,
        layout === "card" && styles.card,
        isSelected && styles.selected,
        { borderLeftColor: tones[getTransportTone(transport)].fill },
      ]}
    >
      <View style={styles.main}>
        <View
          style={
            onToggleChecked && (transport.is_open || layout !== "card")
              ? [columns.checkbox, layout !== "card" && styles.centered]
              : columns.inset
          }
        >
          {onToggleChecked && transport.is_open && (
            <Checkbox
              isLabelHidden
              label={t("selection.selectOne", { reference: transport.reference })}
              value={isChecked}
              onChange={() => onToggleChecked(transport.id)}
            />
          )}
        </View>
        <Touchable aria-current={isSelected} style={[columns.cells, styles.cells]} onPress={openTransport}>
          <BoardRowCells
            transport={transport}
            attentionItems={showsFixes ? [] : listUnresolvedItems(attentionItems, transport)}
            layout={layout}
          />
        </Touchable>
      </View>
      {showsFixes && (
        <View style={[styles.fixes, layout !== "card" && styles.indentedFixes]}>
          {attentionItems.map((item) => (
            <TransportAttentionEntry
              key={item.kind}
              transport={row.transport}
              item={item}
              onOpenTransport={openTransport}
            />
          ))}
        </View>
      )}
    </View>
  );
}

// Each snapshot replaces every row object, also those whose transport did not change.
export default memo(BoardRow, dequal);

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  row: {
    borderLeftWidth: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  card: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentTint },
  main: { flexDirection: "row" },
  centered: { justifyContent: "center" },
  cells: { paddingVertical: spacing.sm },
  fixes: {
    margin: spacing.sm,
    marginTop: 0,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  indentedFixes: { marginLeft: sizes.target },
}));
