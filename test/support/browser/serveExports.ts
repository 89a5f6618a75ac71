import { serveDirectory } from "../../../scripts/support/staticServer";

/** Serves both web exports, unless PRODUCTION_URL and DEV_URL already name running servers. */
export default async function serveExports() {
  if (process.env.PRODUCTION_URL && process.env.DEV_URL) return;
  const servers = await Promise.all([serveDirectory("dist"), serveDirectory("build/dev")]);
  [process.env.PRODUCTION_URL, process.env.DEV_URL] = servers.map((server) => server.url);
  return () => servers.forEach((server) => server.stopServer());
}
