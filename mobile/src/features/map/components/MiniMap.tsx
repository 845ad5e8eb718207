import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactElement } from "react";
import { useLicenceFlags } from "../../../store/sessionStore";
import TransportMap from "./TransportMap";

export default function MiniMap({ bundle }: { bundle: TransportBundle }): ReactElement | null {
  const flags = useLicenceFlags(bundle.transport.principal_id);
  return flags?.map ? <TransportMap key={bundle.transport.id} bundle={bundle} isMini /> : null;
}
