import { join } from "node:path";
import type { Hono } from "hono";
import { createApi } from "./api";
import { createWebApp } from "./web-app";

/** The API and the web app on one origin. The app is the fallback, so it costs API requests nothing. */
export function createSite(buildFolder: string): Hono {
  const webApp = createWebApp(join(buildFolder, "web"));
  return createApi(join(buildFolder, "catalogue")).notFound((context) =>
    webApp.fetch(context.req.raw, context.env),
  );
}
