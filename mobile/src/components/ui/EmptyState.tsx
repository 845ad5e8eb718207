import type { ReactElement } from "react";
import { View } from "react-native";
import type { IconName } from "../../theme/icons";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import { useStateStyles } from "./useStateStyles";

type Props = {
  icon: IconName;
  message: string;
  title?: string;
  actionLabel?: string;
  onAction?: () => unknown;
};

export default function EmptyState({ icon, message, title, actionLabel, onAction }: Props): ReactElement {
  const styles = useStateStyles();
  return (
    <View style={styles.container}>
      <Icon name={icon} size={32} />
      {title ? (
        <AppText role="heading" aria-level={2} variant="heading" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {actionLabel && onAction ? <Button variant="secondary" label={actionLabel} onPress={onAction} /> : null}
    </View>
  );
}
