import { createTrackingLinkCallable, type CreatedLink } from "@tallyway/domain/callables/links";
import type { TransportState } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../../dispatch/hooks/useServerAction";
import { useStopOptions } from "../../dispatch/hooks/useStopOptions";
import LinkSheet from "./LinkSheet";

/** No stop has this id, because an id starts with a letter or a digit. */
const ALL_STOPS = "_all";

type Props = { state: TransportState; onClose: () => void };

export default function TrackingLinkSheet({ state, onClose }: Props): ReactNode {
  const { t } = useTranslation("links");
  const stopOptions = useStopOptions(state.stops);
  // One delivery is the default, so that a link with the default scope reveals no other consignee.
  const [scope, setScope] = useState(state.stops.find((stop) => stop.kind === "delivery")?.id ?? ALL_STOPS);
  const [createdLink, setCreatedLink] = useState<CreatedLink | null>(null);
  const { runAction, ...actionState } = useServerAction("inline");

  const input = { transport_id: state.transport.id, stop_id: scope === ALL_STOPS ? null : scope };
  const createLink = (): Promise<void> =>
    runAction(async () => setCreatedLink(await callServer(createTrackingLinkCallable, input)));
  const allStopsOption = {
    value: ALL_STOPS,
    label: t("tracking.allStops"),
    description: t("tracking.allStopsHint"),
  };

  return (
    <LinkSheet
      {...actionState}
      kind="tracking"
      state={state}
      createdLink={createdLink}
      onCreate={createLink}
      onClose={onClose}
    >
      <ChoiceGroup
        label={t("tracking.scope")}
        options={[...stopOptions, allStopsOption]}
        value={scope}
        onChange={setScope}
      />
    </LinkSheet>
  );
}
