import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import Section from "../../../components/ui/Section";
import type { Tone } from "../../../theme/theme";
import { useTheme } from "../../../theme/useTheme";

const PAGE_SIZE = 20;

interface Props<Entry> {
  title: string;
  tone: Tone;
  entries: Entry[];
  describeEntry: (entry: Entry) => { heading: string; details: string[] };
}

/** A paged list, since a file can hold thousands of transports or errors. */
export default function EntryList<Entry>({
  title,
  tone,
  entries,
  describeEntry,
}: Props<Entry>): ReactElement | null {
  const { t } = useTranslation("common");
  const { spacing } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <Card edgeTone={tone} style={{ gap: spacing.lg }}>
        {entries
          .slice(0, visibleCount)
          .map(describeEntry)
          .map(({ heading, details }, index) => (
            <View key={index} style={{ gap: spacing.sm }}>
              <AppText variant="bodyStrong">{heading}</AppText>
              {details.map((detail, detailIndex) => (
                <AppText key={detailIndex} variant="small" color="secondaryText">
                  {detail}
                </AppText>
              ))}
            </View>
          ))}
      </Card>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t("actions.showMore")}
          onPress={() => setVisibleCount(visibleCount * 3)}
        />
      )}
    </Section>
  );
}
