import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Hono, type Context } from "hono";
import { LRUCache } from "lru-cache";
import {
  LIST_NAMES,
  LISTS,
  markOf,
  type EditionIndex,
  type ListName,
  type Versioned,
} from "@/lib/rules/edition";
import { newsSince, stampList, type StampedList } from "@/lib/rules/list-sync";
import { CORS_HEADERS, errorReply, prepareReply, type PreparedReply, type Reply } from "./reply";

const REVALIDATE = "public, max-age=0, s-maxage=60, must-revalidate";
const FOR_EVER = "public, max-age=31536000, immutable";
const ALLOWED_METHODS = "GET, HEAD, OPTIONS";
const REPLY_CACHE_BYTES = 32 * 2 ** 20;

export const API_PATH = new RegExp(`^/(${[...LIST_NAMES, "articles"].join("|")})(/|$)`);

type ListFile = { version: number } & Record<"articles" | "senses" | "withdrawn", Versioned[]>;

function readList(folder: string, name: ListName): StampedList {
  const { file, field } = LISTS[name];
  const list = JSON.parse(readFileSync(join(folder, file), "utf8")) as ListFile;
  return stampList(list.version, list[field], list.withdrawn);
}

/** The read-only routes over one content build. Only ids in its index ever reach the disk. */
export function createApi(folder: string): Hono {
  const index = JSON.parse(readFileSync(join(folder, LISTS.catalogue.file), "utf8")) as EditionIndex;
  const listed = new Map(
    index.articles.map((entry) => [entry.id, { version: String(entry.version), mark: markOf(entry) }]),
  );
  const replies = new LRUCache<string, PreparedReply>({
    maxSize: REPLY_CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
  });

  function cached(key: string, prepare: () => PreparedReply): Reply {
    let reply = replies.get(key);
    if (!reply) replies.set(key, (reply = prepare()));
    return reply.send;
  }

  function list(name: ListName): Reply {
    const stamped = readList(folder, name);
    return (context) => {
      const typed = context.req.query("since") ?? "0";
      if (!/^\d{1,15}$/.test(typed)) return errorReply(400, "since must be a whole number, 0 or more");
      // Clamped, so that made-up versions can't push real replies out of the cache.
      const since = Math.min(Number(typed), stamped.head.version);
      const prepare = (): PreparedReply => {
        const { items, ...news } = newsSince(stamped, since);
        const json = JSON.stringify({ ...news, [LISTS[name].field]: items });
        return prepareReply(Buffer.from(json), "application/json", REVALIDATE);
      };
      return cached(`${name} ${since}`, prepare)(context);
    };
  }

  function article(context: Context, extension: "json" | "zip"): Response {
    const id = context.req.param("id") ?? "";
    const current = listed.get(id);
    if (!current) return errorReply(404, "No article has this id");
    const { v: version, mark = current.mark } = context.req.query();
    const cacheControl = version === current.version && mark === current.mark ? FOR_EVER : REVALIDATE;
    const prepare = (): PreparedReply =>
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

  const api = new Hono();
  for (const name of LIST_NAMES) api.all(`/${name}`, readOnly(list(name)));
  return api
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
