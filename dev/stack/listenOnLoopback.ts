import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { LOOPBACK_HOST } from "../ports";
import type { StopService } from "./emulators";
import { checkPortIsFree } from "./prerequisites";

export async function listenOnLoopback(port: number, handleRequest: RequestListener): Promise<StopService> {
  await checkPortIsFree(port);
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return async () => {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  };
}
