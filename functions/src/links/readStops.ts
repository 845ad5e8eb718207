import type { Line, Stop } from "@tallyway/domain/model/stops";
import type { ServerContext } from "../context";
import { getLineCollection, getSnapshots, getStopCollection } from "../store/collections";

export async function readStops(context: ServerContext, transportId: string): Promise<Stop[]> {
  const { docs } = await getStopCollection(context, transportId).get();
  return docs.map((snapshot) => snapshot.data()).sort((left, right) => left.seq - right.seq);
}

export async function readStopLines(context: ServerContext, stop: Stop): Promise<Line[]> {
  const references = stop.line_ids.map((id) => getLineCollection(context, stop.transport_id).doc(id));
  return (await getSnapshots(context, references)).flatMap((snapshot) => snapshot.data() ?? []);
}
