import type { Hono } from "hono";
import { createApi } from "./api";
import { createWebApp } from "./web-app";

/** The API and the web app on one origin. The app is the fallback, so it costs API requests nothing. */
export function createSite(catalogueFolder: string, webFolder: string): Hono {
  const webApp = createWebApp(webFolder);
  return createApi(catalogueFolder).notFound((context) => webApp.fetch(context.req.raw, context.env));
}
