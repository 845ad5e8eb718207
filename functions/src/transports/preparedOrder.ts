import type { Carrier, Principal } from "@tallyway/domain/model/companies";
import type { Transport, TransportState } from "@tallyway/domain/model/transports";
import { createTransportState } from "@tallyway/domain/transports/createTransportState";
import type { Order } from "@tallyway/domain/transports/mergeOrder";
import type { FieldError, UpsertFailure, UpsertSuccess } from "@tallyway/domain/transports/transportRequest";
import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import type { TransportKey } from "./transportKeys";

/** A validated request with its companies resolved and its stops normalized. */
export interface PreparedOrder extends Order {
  external_id: string;
  carrier_id: string;
  managed_by: Transport["managed_by"];
  principal: Principal;
  carrier: Carrier;
  isCancellation: boolean;
  isTest: boolean;
  keyReference: DocumentReference<TransportKey>;
  requestHash: string;
}

export function buildSuccess(
  order: PreparedOrder,
  transportId: string,
  result: UpsertSuccess["result"],
): UpsertSuccess {
  return { ok: true, external_id: order.external_id, transport_id: transportId, result };
}

export function buildFailure(
  order: { external_id: string },
  code: UpsertFailure["code"],
  errors: FieldError[],
): UpsertFailure {
  return { ok: false, external_id: order.external_id, code, errors };
}

export function buildTransportKey(order: PreparedOrder, transportId: string): TransportKey {
  return { transport_id: transportId, request_hash: order.requestHash, is_test: order.isTest };
}

export function buildOrderState(context: ServerContext, order: PreparedOrder): TransportState {
  const { reference, external_id, managed_by, principal, carrier } = order;
  const stops = order.stops.map((stop) => ({ ...stop, id: context.createId() }));
  return createTransportState(
    {
      id: context.createId(),
      reference,
      external_id,
      managed_by,
      principal,
      carrier,
      stops,
      source: "digital",
      driver: null,
    },
    context.getNow(),
    context.createId,
  );
}
