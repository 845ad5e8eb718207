import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactElement } from "react";
import { useNow } from "../../../components/useNow";
import { AGE_REFRESH_INTERVAL_MS } from "../ageRefreshInterval";
import { useLatestPosition } from "../hooks/useLatestPosition";
import PositionAgeLine from "./PositionAgeLine";

export default function LastPositionLine({ transport }: { transport: Transport }): ReactElement | null {
  const position = useLatestPosition(transport);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return position === undefined ? null : <PositionAgeLine position={position} now={now} />;
}
