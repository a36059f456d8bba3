import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Context } from "hono";
import { CHECKSUM_HEADER } from "@/lib/rules/edition";

export const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Expose-Headers": `ETag, ${CHECKSUM_HEADER}`,
};

export type Reply = (context: Context) => Response;
export type PreparedReply = { send: Reply; bytes: number };

/** Hashes and compresses a body once, so that a request only picks between ready answers. */
export function prepareReply(
  body: Buffer<ArrayBuffer>,
  type: "application/json" | "application/zip",
  cacheControl: string,
): PreparedReply {
  const checksum = createHash("sha256").update(body).digest("hex");
  const validators = {
    ...CORS_HEADERS,
    ETag: `W/"${checksum}"`,
    "Cache-Control": cacheControl,
    Vary: "Accept-Encoding",
  };
  const headers = {
    ...validators,
    "Content-Type": type,
    "Content-Length": String(body.length),
    "X-Content-Type-Options": "nosniff",
    [CHECKSUM_HEADER]: checksum,
  };
  const gzipped = type === "application/json" ? gzipSync(body) : body;
  const gzipHeaders = { ...headers, "Content-Encoding": "gzip", "Content-Length": String(gzipped.length) };
  // The commonest reply, that nothing is new, would only grow.
  const shrinks = gzipped.length < body.length;

  const send: Reply = ({ req }) => {
    if (req.header("If-None-Match")?.includes(checksum))
      return new Response(null, { status: 304, headers: validators });
    return shrinks && /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(req.header("Accept-Encoding") ?? "")
      ? new Response(gzipped, { headers: gzipHeaders })
      : new Response(body, { headers });
  };
  return { send, bytes: body.length + gzipped.length };
}

export function errorReply(status: number, error: string, headers: Record<string, string> = {}): Response {
  return Response.json(
    { error },
    { status, headers: { ...CORS_HEADERS, "Cache-Control": "no-store", ...headers } },
  );
}
