import { useState, type ReactElement } from "react";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import RowText from "../../../components/ui/RowText";
import Touchable from "../../../components/ui/Touchable";
import { useRowStyles } from "../../../components/ui/useRowStyles";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { HelpTopic } from "../helpTopics";

type Props = { topic: HelpTopic; isExpandedByDefault: boolean };

export default function TopicRow({ topic, isExpandedByDefault }: Props): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const [isExpanded = isExpandedByDefault, setIsExpanded] = useState<boolean>();
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={rowStyles.row}>
        <RowText label={topic.title} />
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
      </Touchable>
      {isExpanded && (
        <AppText selectable color="secondaryText" style={styles.body}>
          {topic.body}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
