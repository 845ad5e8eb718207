import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useDebounce } from "use-debounce";
import AppText from "../../../components/ui/AppText";
import IconButton from "../../../components/ui/IconButton";
import LoadingState from "../../../components/ui/LoadingState";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import TransportDetailView from "../../transports/components/TransportDetailView";
import DispatchActions from "./DispatchActions";

/** Longer than the key repeat interval, so that holding an arrow key does not load every row it passes. */
const SELECTION_DEBOUNCE_MS = 120;

export default function DetailPane({ transportId }: { transportId: string }): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { navigate, setParams } = useAppNavigation();
  const [debouncedId] = useDebounce(transportId, SELECTION_DEBOUNCE_MS, { leading: true });
  return (
    <View role="region" aria-label={t("detail.title")} style={styles.pane}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.title}>
          {t("detail.title")}
        </AppText>
        <IconButton
          icon="expand-outline"
          label={t("detail.expand")}
          onPress={() => navigate("TransportDetail", { transportId })}
        />
        <IconButton
          icon="close"
          label={t("detail.close")}
          onPress={() => setParams({ selected: undefined })}
        />
      </View>
      {debouncedId === transportId ? (
        <ScrollView key={transportId} contentContainerStyle={styles.content}>
          <TransportDetailView
            transportId={transportId}
            renderActions={(bundle) => <DispatchActions bundle={bundle} />}
          />
        </ScrollView>
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  pane: {
    width: "37%",
    minWidth: 380,
    maxWidth: sizes.content,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
