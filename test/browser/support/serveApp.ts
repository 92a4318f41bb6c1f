import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import send from "@fastify/send";
import { spawnExpo } from "../../../dev/expoCli.ts";
import { DATA_DIRECTORY } from "../../../dev/server/config.ts";

/** Exports the browser entry for production and serves it on a loopback port. */
export async function serveExportedApp(outputDirectory: string) {
  const exporter = spawnExpo(["export", "--platform", "web", "--output-dir", outputDirectory]);
  const [exitCode] = await once(exporter, "exit");
  if (exitCode !== 0) throw new Error(`expo export failed with exitCode=${exitCode}`);

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://127.0.0.1");
    const isFile = existsSync(path.join(outputDirectory, decodeURIComponent(pathname)));
    const { statusCode, headers, stream } = await send(request, isFile ? pathname : "/index.html", {
      root: outputDirectory,
    });
    stream.pipe(response.writeHead(statusCode, headers));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}

/** Global set-up. `APP_URL` names a running dev server to use instead of an export. */
export default async function serveApp() {
  if (process.env.APP_URL) return;
  const { url, close } = await serveExportedApp(path.join(DATA_DIRECTORY, "web"));
  process.env.APP_URL = url;
  return close;
}
