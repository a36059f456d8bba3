import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { API_PATH } from "./api";
import { errorReply } from "./reply";

const HASHED_FILE = /^\/(_expo|assets)\//;

/** Serves the exported web app. Any page address gets the app's shell, which routes in the browser. */
export function createWebApp(root: string): Hono {
  const shell = serveStatic({ root, path: "index.html" });
  return new Hono()
    .get("*", (context, next) => {
      context.header(
        "Cache-Control",
        HASHED_FILE.test(context.req.path) ? "public, max-age=31536000, immutable" : "no-cache",
      );
      return next();
    })
    .get("*", serveStatic({ root, precompressed: true }))
    .get("*", (context, next) => {
      const { path } = context.req;
      return API_PATH.test(path) || HASHED_FILE.test(path) || path.includes(".")
        ? next()
        : shell(context, next);
    })
    .notFound(() => errorReply(404, "No such path"));
}
