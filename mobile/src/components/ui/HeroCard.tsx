import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import AppText from "./AppText";
import Card from "./Card";
import IconTile from "./IconTile";

type Props = {
  icon: IconName;
  title: string;
  eyebrow?: string;
  subtitle?: string;
  tone?: Tone;
  children?: ReactNode;
};

export default function HeroCard({
  icon,
  title,
  eyebrow,
  subtitle,
  tone = "accent",
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} shape="circle" />
        <View style={styles.text}>
          {eyebrow ? (
            <AppText variant="label" color={tone}>
              {eyebrow}
            </AppText>
          ) : null}
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  card: { gap: spacing.md, borderRadius: radius.action, boxShadow: `0 4px 12px -10px ${colors.backdrop}` },
  header: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, justifyContent: "center" },
}));
