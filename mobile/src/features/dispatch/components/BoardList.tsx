import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import Button from "../../../components/ui/Button";
import LoadingState from "../../../components/ui/LoadingState";
import { createStyleHook } from "../../../theme/createStyleHook";
import { isAttentionView } from "../boardFilters";
import { getGeneralAttention, type BoardRowData } from "../boardRows";
import type { Board } from "../hooks/useBoard";
import type { CheckedTransports } from "../hooks/useCheckedTransports";
import BoardEmptyState from "./BoardEmptyState";
import BoardRow from "./BoardRow";
import BoardTableHeader from "./BoardTableHeader";
import GeneralAttentionList from "./GeneralAttentionList";
import type { RowLayout } from "./useColumnStyles";

const MIN_TABLE_WIDTH = 640;
const MIN_FULL_TABLE_WIDTH = 960;

interface Props {
  board: Board;
  /** Omitted for stakeholders. */
  checked?: CheckedTransports;
  selectedId: string | undefined;
  /** Scrolls away with the rows. */
  header: ReactElement | null;
  listRef: Ref<FlatList<BoardRowData>>;
  onOpen: (transportId: string) => void;
}

function getRowLayout(textWidth: number): RowLayout {
  if (textWidth < MIN_TABLE_WIDTH) return "card";
  return textWidth < MIN_FULL_TABLE_WIDTH ? "narrow" : "full";
}

export default function BoardList({ board, checked, selectedId, header, listRef, onOpen }: Props): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const { filters, page, rows } = board;
  const layout = getRowLayout(width / fontScale);
  const generalAttention = getGeneralAttention(filters.view, board.attention);

  return (
    <View
      role="region"
      aria-label={t("list")}
      style={[styles.list, layout !== "card" && !header && styles.table]}
      // A tab that is out of sight measures 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {layout !== "card" && !header && rows.length > 0 && (
        <BoardTableHeader layout={layout} checked={checked} />
      )}
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.transport.id}
        initialNumToRender={layout === "card" ? 5 : 12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={page.loadMore}
        onEndReachedThreshold={0.3}
        onScrollToIndexFailed={() => undefined}
        renderItem={({ item: row }) => (
          <BoardRow
            row={row}
            layout={layout}
            isSelected={row.transport.id === selectedId}
            isChecked={checked?.ids.has(row.transport.id) ?? false}
            showsFixes={isAttentionView(filters.view)}
            onOpen={onOpen}
            onToggleChecked={checked?.toggleOne}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            {generalAttention && (
              <View style={styles.generalAttention}>
                <GeneralAttentionList {...generalAttention} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          (generalAttention && page.status === "ready") || page.hasMore ? null : (
            <BoardEmptyState board={board} />
          )
        }
        ListFooterComponent={
          page.isLoadingMore ? (
            <LoadingState />
          ) : page.hasMore ? (
            <Button variant="text" label={t("common:actions.showMore")} onPress={page.loadMore} />
          ) : null
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  list: { flex: 1 },
  table: { backgroundColor: colors.card },
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  generalAttention: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
