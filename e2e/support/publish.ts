import { createApi } from "@/server/api";
import type { StandIn } from "@/server/stand-in";
import { createWebApp } from "@/server/web-app";
import { writeNextEdition } from "@/testing/next-edition";

/** Has the stand-in serve a newer catalogue than the one in the app. */
export function publish(standIn: StandIn, ...changes: Parameters<typeof writeNextEdition>): void {
  const webApp = createWebApp("dist/web");
  standIn.setSite(createApi(writeNextEdition(...changes)).notFound(({ req }) => webApp.fetch(req.raw)));
}
