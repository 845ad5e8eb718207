import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { expect, test, vi } from "vitest";
import { withDriver } from "./support/driverFixture";

for (const code of ["permission-denied", "invalid-argument"]) {
  test(
    `a valid report is stored, not filed, after a single ${code}`,
    withDriver(async ({ server, device, app, stops, saveProof, goOnline }) => {
      device.network = "offline";
      await saveProof(stops[0]);
      await app.engine.sender.flushQueue();
      vi.spyOn(app.backend, "commitReports").mockRejectedValueOnce(
        new ServerError(code, "Injected rejection"),
      );

      await goOnline();

      expect(await server.listDocuments("proofs")).toHaveLength(1);
      expect(await server.listDocuments("failedReports")).toEqual([]);
    }),
  );
}
