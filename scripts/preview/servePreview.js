import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";
import { PROJECT_DIRECTORY } from "../dataset/directories";
import { runExpo } from "../runExpo";

/** Exports the dev entry point for the browser and serves it on loopback until the process exits. Returns its URL. */
export async function servePreview() {
  console.log("Exporting the browser preview…");
  runExpo(["export", "--platform", "web", "dev"]);
  const server = createServer(sirv(path.join(PROJECT_DIRECTORY, "dev/dist")));
  server.listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
