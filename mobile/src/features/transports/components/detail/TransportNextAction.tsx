import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { NextAction } from "@tallyway/domain/transports/nextAction";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../../components/ui/AppText";
import { createStyleHook } from "../../../../theme/createStyleHook";
import { useStopLabels } from "../../hooks/useStopLabels";
import NextActionBar from "../NextActionBar";

type Props = { bundle: TransportBundle; action: NextAction };

/** The next action under the name of its stop, since the detail shows several stops. */
export default function TransportNextAction({ bundle, action }: Props): ReactNode {
  const { getStopOption } = useStopLabels();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {action.type !== "accept" && (
        <AppText variant="smallStrong" color="secondaryText" numberOfLines={1}>
          {getStopOption(action.stop).label}
        </AppText>
      )}
      <NextActionBar bundle={bundle} action={action} canReject />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ container: { gap: spacing.sm } }));
