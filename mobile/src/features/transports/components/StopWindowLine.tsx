import type { Stop } from "@tallyway/domain/model/stops";
import type { ReactNode } from "react";
import DetailLine from "../../../components/ui/DetailLine";
import { useFormat } from "../../../i18n/useFormat";

type Props = { stop: Stop };

export default function StopWindowLine({ stop }: Props): ReactNode {
  const { formatWindow } = useFormat();
  if (stop.window_from === null && stop.window_to === null) return null;
  return (
    <DetailLine
      icon="time-outline"
      color="text"
      text={formatWindow(stop.window_from, stop.window_to, stop.time_zone)}
    />
  );
}
