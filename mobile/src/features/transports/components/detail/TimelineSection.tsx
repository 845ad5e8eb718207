import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../../../components/ui/Card";
import DetailLine from "../../../../components/ui/DetailLine";
import Section from "../../../../components/ui/Section";
import PagedList from "../PagedList";
import TimelineRow from "./TimelineRow";

const INITIAL_ENTRY_COUNT = 10;

type Props = { entries: TimelineEntry[]; flags: LicenceFlags };

/** Shows `entries` newest first. */
function TimelineSection({ entries, flags }: Props): ReactNode {
  const { t } = useTranslation("transports");
  return (
    <Section title={t("timeline.title")}>
      <Card>
        <View role="group" aria-label={t("timeline.title")}>
          {entries.length === 0 && <DetailLine icon="time-outline" text={t("timeline.empty")} />}
          <PagedList
            items={[...entries].reverse()}
            initialCount={INITIAL_ENTRY_COUNT}
            renderItem={(entry) => (
              <TimelineRow
                key={entry.document.id}
                entry={entry}
                isLast={entry === entries[0]}
                isGpsLicensed={flags.gps}
              />
            )}
          />
        </View>
      </Card>
    </Section>
  );
}

export default memo(TimelineSection);
