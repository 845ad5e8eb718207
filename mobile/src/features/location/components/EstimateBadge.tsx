import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactElement } from "react";
import { useNow } from "../../../components/useNow";
import { AGE_REFRESH_INTERVAL_MS } from "../ageRefreshInterval";
import { useLatestPosition } from "../hooks/useLatestPosition";
import EstimateLine from "./EstimateLine";

type Props = { transport: Transport; stopId?: string; timeZone?: string; isCompact?: boolean };

function LiveEstimateLine(props: Props): ReactElement {
  const position = useLatestPosition(props.transport);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return <EstimateLine {...props} position={position} now={now} />;
}

/** The estimate for `stopId`, by default the next stop. A transport without one opens no listener. */
export default function EstimateBadge(props: Props): ReactElement | null {
  return props.transport.estimate && <LiveEstimateLine {...props} />;
}
