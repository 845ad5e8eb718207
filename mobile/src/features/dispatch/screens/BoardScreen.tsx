import type { Transport } from "@tallyway/domain/model/transports";
import { useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type FlatList, type TextInput } from "react-native";
import Screen from "../../../components/Screen";
import Notice from "../../../components/ui/Notice";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useIsOnline } from "../../../store/networkStore";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";
import type { BoardRowData } from "../boardRows";
import type { BoardCommands } from "../boardShortcuts";
import AssignSheet from "../components/AssignSheet";
import AttentionStrip from "../components/AttentionStrip";
import BoardList from "../components/BoardList";
import BoardSearchField from "../components/BoardSearchField";
import DetailPane from "../components/DetailPane";
import FilterBar from "../components/FilterBar";
import IntakeButtons from "../components/IntakeButtons";
import SelectionBar from "../components/SelectionBar";
import ShortcutBar from "../components/ShortcutBar";
import { useBoard } from "../hooks/useBoard";
import { useCheckedTransports } from "../hooks/useCheckedTransports";
import { useIntakeActions } from "../hooks/useIntakeActions";

export default function BoardScreen(): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const { navigate, setParams } = useAppNavigation();
  const board = useBoard();
  const { filters, listKey, rows, isDispatcher } = board;
  const checked = useCheckedTransports(rows);
  const canCreate = useIntakeActions().some(({ route }) => route === "EditTransport");
  const [transportsToAssign, setTransportsToAssign] = useState<Transport[]>([]);
  const listRef = useRef<FlatList<BoardRowData>>(null);
  const searchRef = useRef<TextInput>(null);

  const selectedId = isWide ? board.selectedId : undefined;
  const selectedIndex = rows.findIndex((row) => row.transport.id === selectedId);
  const selectedTransport = rows[selectedIndex]?.transport;
  const hasCheckedRows = checked.transports.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const openTransport = useCallback(
    (transportId: string) =>
      isWide ? setParams({ selected: transportId }) : navigate("TransportDetail", { transportId }),
    [isWide, navigate, setParams],
  );
  const selectRow = (index: number): void => {
    const row = rows[index];
    if (!row) return;
    openTransport(row.transport.id);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };
  const commands: BoardCommands = {
    selectNext: () => selectRow(selectedIndex + 1),
    selectPrevious: () => selectRow(selectedIndex - 1),
    toggleChecked: () => selectedTransport?.is_open && checked.toggleOne(selectedTransport.id),
    assignDriver: () =>
      setTransportsToAssign(
        !hasCheckedRows && selectedTransport?.is_open ? [selectedTransport] : checked.transports,
      ),
    createTransport: () => canCreate && navigate("EditTransport"),
    focusSearch: () => searchRef.current?.focus(),
    clearSelection: () => (hasCheckedRows ? checked.setAll(false) : setParams({ selected: undefined })),
  };

  const searchField = <BoardSearchField search={filters.search} inputRef={searchRef} />;
  const controls = (
    <View style={styles.controls}>
      {(!isOnline || board.page.isDisconnected) && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t("offline")} />
      )}
      {isDispatcher && <AttentionStrip attention={board.attention} view={filters.view} />}
      {!isWide && searchField}
      <FilterBar filters={filters} />
    </View>
  );

  return (
    <Screen
      variant="tab"
      title={t("title")}
      subtitle={profile.company_name}
      isFullWidth
      isScrollable={false}
      headerRight={
        <>
          {isWide && <View style={styles.headerSearch}>{searchField}</View>}
          <IntakeButtons />
        </>
      }
    >
      {isWide && controls}
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <View style={styles.listPane}>
          <BoardList
            board={board}
            checked={isDispatcher ? checked : undefined}
            selectedId={selectedId}
            header={isWide ? null : controls}
            listRef={listRef}
            onOpen={openTransport}
          />
          {hasCheckedRows && (
            <SelectionBar checked={checked} onAssign={() => setTransportsToAssign(checked.transports)} />
          )}
          {isWide && <ShortcutBar commands={commands} isDispatcher={isDispatcher} />}
        </View>
        {selectedId && <DetailPane transportId={selectedId} />}
      </View>
      {transportsToAssign.length > 0 && (
        <AssignSheet
          transports={transportsToAssign}
          onClose={() => setTransportsToAssign([])}
          onAssigned={() => checked.setAll(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  headerSearch: { width: 300, maxWidth: "100%" },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  panes: { flex: 1, flexDirection: "row" },
  widePanes: { marginTop: spacing.sm, borderTopWidth: 1, borderColor: colors.hairline },
  listPane: { flex: 1 },
}));
