import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Screen from "../../../components/Screen";
import Button from "../../../components/ui/Button";
import Counter from "../../../components/ui/Counter";
import HeroCard from "../../../components/ui/HeroCard";
import Notice from "../../../components/ui/Notice";
import ProgressBar from "../../../components/ui/ProgressBar";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { ImportRun } from "../hooks/useImportRun";
import EntryList from "./EntryList";

export default function ImportProgress({
  run: { status, results, totalCount },
  heldBackCount,
  onContinue,
}: {
  run: ImportRun;
  /** The transports that were not sent because their rows have errors. */
  heldBackCount: number;
  onContinue: () => void;
}): ReactElement {
  const { t } = useTranslation("imports");
  const styles = useStyles();
  const navigation = useAppNavigation();
  const failures = results.filter((result) => !result.ok);
  const progressText = t("run.progress", { done: results.length, total: totalCount });
  const isFinished = status === "finished";
  return (
    <Screen
      title={t("title")}
      footer={
        isFinished && (
          <Button
            variant="main"
            icon="list-outline"
            label={t("run.openBoard")}
            onPress={() => navigation.navigate("Board", undefined)}
          />
        )
      }
    >
      <HeroCard
        icon={isFinished ? "checkmark-done-outline" : "cloud-upload-outline"}
        title={t(`run.${status}`)}
        subtitle={progressText}
      >
        <ProgressBar progress={results.length / totalCount} label={progressText} />
      </HeroCard>
      {status === "interrupted" && (
        <Notice
          tone="danger"
          message={t("run.interruption")}
          actionLabel={t("run.continue")}
          onAction={onContinue}
        />
      )}
      <View style={styles.counters}>
        {(["created", "updated", "unchanged"] as const).map((kind) => (
          <Counter
            key={kind}
            label={t(`run.${kind}`)}
            value={results.filter((result) => result.ok && result.result === kind).length}
          />
        ))}
      </View>
      {heldBackCount > 0 && <Notice tone="warning" message={t("run.heldBack", { count: heldBackCount })} />}
      <EntryList
        title={t("run.failed", { count: failures.length })}
        tone="danger"
        entries={failures}
        describeEntry={({ external_id, code }) => ({
          heading: external_id,
          details: [t(code === "conflict" ? "run.conflict" : "run.notStored")],
        })}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  counters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
}));
