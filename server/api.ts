import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Hono, type Context } from "hono";
import { catalogueSince, type EditionIndex } from "@/lib/rules/edition";
import { CORS_HEADERS, errorReply, prepareReply, type Reply } from "./reply";

const REVALIDATE = "public, max-age=0, s-maxage=60, must-revalidate";
const FOR_EVER = "public, max-age=31536000, immutable";
const ALLOWED_METHODS = "GET, HEAD, OPTIONS";

/** The three read-only routes over one content build. Only ids in its index ever reach the disk. */
export function createApi(folder: string): Hono {
  const index = JSON.parse(readFileSync(join(folder, "index.json"), "utf8")) as EditionIndex;
  const versions = new Map(index.articles.map(({ id, version }) => [id, String(version)]));
  const replies = new Map<string | number, Reply>();

  function cached(key: string | number, prepare: () => Reply): Reply {
    let reply = replies.get(key);
    if (!reply) replies.set(key, (reply = prepare()));
    return reply;
  }

  function catalogue(context: Context): Response {
    const typed = context.req.query("since") ?? "0";
    if (!/^\d{1,15}$/.test(typed)) return errorReply(400, "since must be a whole number, 0 or more");
    // Clamped, so that made-up versions can't grow the cache.
    const since = Math.min(Number(typed), index.version);
    const prepare = (): Reply =>
      prepareReply(Buffer.from(JSON.stringify(catalogueSince(index, since))), "application/json", REVALIDATE);
    return cached(since, prepare)(context);
  }

  function article(context: Context, extension: "json" | "zip"): Response {
    const id = context.req.param("id") ?? "";
    const version = versions.get(id);
    if (!version) return errorReply(404, "No article has this id");
    const cacheControl = context.req.query("v") === version ? FOR_EVER : REVALIDATE;
    const prepare = (): Reply =>
      prepareReply(
        readFileSync(join(folder, "articles", `${id}.${extension}`)),
        `application/${extension}`,
        cacheControl,
      );
    return cached(`${id}.${extension} ${cacheControl}`, prepare)(context);
  }

  const readOnly =
    (handler: Reply): Reply =>
    (context) => {
      const { method } = context.req;
      if (method === "GET" || method === "HEAD") return handler(context);
      if (method !== "OPTIONS")
        return errorReply(405, "The catalogue is read-only", { Allow: ALLOWED_METHODS });
      const allowed = {
        "Access-Control-Allow-Methods": ALLOWED_METHODS,
        "Access-Control-Allow-Headers": "If-None-Match",
      };
      return new Response(null, { status: 204, headers: { ...CORS_HEADERS, ...allowed } });
    };

  return new Hono()
    .all("/catalogue", readOnly(catalogue))
    .all(
      "/articles/:id",
      readOnly((context) => article(context, "json")),
    )
    .all(
      "/articles/:id/bundle",
      readOnly((context) => article(context, "zip")),
    )
    .notFound(() => errorReply(404, "No such path"))
    .onError((error) => {
      console.error(error);
      return errorReply(500, "The catalogue could not be read");
    });
}
