import type { Transport } from "@tallyway/domain/model/transports";
import { isPositionStale } from "@tallyway/domain/positions/staleness";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { useNow } from "../../../components/useNow";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import { AGE_REFRESH_INTERVAL_MS } from "../../location/ageRefreshInterval";
import EstimateLine from "../../location/components/EstimateLine";
import { useLatestPosition } from "../../location/hooks/useLatestPosition";

interface Props {
  transport: Transport;
  /** Shown in place of the position's age when there is no position. */
  fallbackText: string;
}

/** The graded estimate of a running transport, and the age of its position. */
export default function LiveProgress({ transport, fallbackText }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const { formatAge } = useFormat();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const position = useLatestPosition(transport);
  const age = position && formatAge(position.recorded_at, now);
  const color = position && isPositionStale(position, now) ? "warning" : "secondaryText";
  return (
    <View style={styles.line}>
      <EstimateLine transport={transport} position={position} now={now} isCompact />
      {age ? (
        <View accessible role="img" aria-label={t("row.positionAge", { age })} style={styles.age}>
          <Icon name="navigate-outline" size={14} color={color} />
          <AppText variant="caption" color={color}>
            {age}
          </AppText>
        </View>
      ) : (
        <AppText variant="small" color="secondaryText">
          {fallbackText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  age: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
