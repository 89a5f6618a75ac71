import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export interface StaticServer {
  url: string;
  stopServer(): void;
}

/** Serves `directory` on a free loopback port, with index.html for every route. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  if (!existsSync(directory)) throw new Error(`Directory ${directory} does not exist. Export the web build first.`);
  const server = createServer(sirv(directory, { single: true, ignores: false, maxAge: 3600 })).listen(0, "127.0.0.1");
  await once(server, "listening");
  // A script that fails before it stops the server must still exit.
  server.unref();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
