import { LIMITS } from "@tallyway/domain/limits";
import type { Role } from "@tallyway/domain/model/users";
import { matchesSearch } from "@tallyway/domain/text/matchesSearch";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import FilterChip from "../../../components/ui/FilterChip";
import Notice from "../../../components/ui/Notice";
import RowGroup from "../../../components/ui/RowGroup";
import Section from "../../../components/ui/Section";
import TextField from "../../../components/ui/TextField";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useLicenceFlags, useSessionStore } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import ContactDispatchButton from "../components/ContactDispatchButton";
import TopicRow from "../components/TopicRow";
import { HELP_SECTIONS, type HelpTopic } from "../helpTopics";

const ROLES: Role[] = ["driver", "dispatcher", "stakeholder"];

export default function HelpScreen(): ReactElement {
  const { t } = useTranslation(["help", "common"]);
  const styles = useStyles();
  const topicParam = useRouteParams("Help")?.topic;
  const profile = useSessionStore((state) => state.profile);
  const flags = useLicenceFlags(profile?.principal_id);
  const [role, setRole] = useState(profile?.role ?? "driver");
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const isUserActive = profile?.status === "active";

  const translateTopic = (id: HelpTopic["id"]): HelpTopic => ({
    id,
    title: t(`topics.${id}.title`),
    body: t(`topics.${id}.body`, { ...LIMITS }),
  });
  const linkedTopicId = isSearching
    ? undefined
    : HELP_SECTIONS.flatMap(({ topicIds }) => topicIds).find((id) => id === topicParam);
  // A search covers the topics of every role.
  const sections = HELP_SECTIONS.filter(({ roles }) => isSearching || roles.includes(role))
    .map(({ id, topicIds }) => ({
      id,
      topics: topicIds
        .map(translateTopic)
        .filter(
          (topic) => topic.id !== linkedTopicId && matchesSearch(`${topic.title} ${topic.body}`, searchText),
        ),
    }))
    .filter(({ topics }) => topics.length > 0);

  return (
    <Screen
      title={t("title")}
      headerContent={
        <TextField
          isLabelHidden
          label={t("search")}
          placeholder={t("search")}
          icon="search"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={isUserActive && flags?.chat !== false && <ContactDispatchButton />}
    >
      {linkedTopicId && (
        <RowGroup>
          <TopicRow isExpandedByDefault topic={translateTopic(linkedTopicId)} />
        </RowGroup>
      )}
      {!isSearching && (
        <View style={styles.roles}>
          {ROLES.map((value) => (
            <FilterChip
              key={value}
              label={t(`common:role.${value}`)}
              isSelected={value === role}
              onPress={() => setRole(value)}
            />
          ))}
        </View>
      )}
      {sections.map(({ id, topics }) => (
        <Section key={id} title={t(`sections.${id}`)}>
          <RowGroup>
            {topics.map((topic) => (
              <TopicRow key={topic.id} topic={topic} isExpandedByDefault={isSearching} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {sections.length === 0 && <EmptyState icon="search-outline" message={t("noResults")} />}
      {!isUserActive && <Notice icon="headset-outline" message={t("contactNeedsAccount")} />}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  roles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
