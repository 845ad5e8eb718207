import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { expect, test } from "vitest";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

test(
  "pings from before a cancellation arrive although later ones in their chunk are denied",
  withDriver(async ({ server, device, app, transportId, goOnline }) => {
    device.network = "offline";
    for (let index = 0; index < 5; index++) {
      if (index === 3)
        await changeTransport(server.context, transportId, (change) => cancelTransport(change, null));
      await waitForTimeout(1000);
      await app.engine.enqueuePing(transportId, device.createFix());
    }

    await goOnline();

    expect(await server.listDocuments("positionPings")).toHaveLength(3);
    expect(app.engine.pings.getPingCount()).toBe(0);
  }),
);

test(
  "pings added after another tab read their chunk arrive too",
  withDriver(async ({ server, device, app, transportId, goOnline }) => {
    device.network = "offline";
    await app.engine.enqueuePing(transportId, device.createFix());
    const secondTab = await device.openApp(1);
    await app.engine.enqueuePing(transportId, device.createFix());
    await waitForTimeout(1000);
    device.network = "success";
    await secondTab.engine.sender.retryNow();

    await goOnline();

    expect(await server.listDocuments("positionPings")).toHaveLength(2);
  }),
);
