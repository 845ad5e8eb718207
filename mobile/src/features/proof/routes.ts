import type { RouteDefinition } from "../../navigation/routeTypes";

export const proofRoutes: RouteDefinition[] = [
  { name: "Proof", path: "transports/:transportId/stops/:stopId/proof", audiences: ["driver", "dispatcher"] },
  {
    name: "ProofDocuments",
    path: "transports/:transportId/proofs/:proofId/documents",
    audiences: ["driver", "dispatcher"],
  },
];
