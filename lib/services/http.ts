import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import Constants from "expo-constants";
import pTimeout from "p-timeout";
import { CHECKSUM_HEADER, DEVELOPMENT_PORT } from "@/lib/rules/edition";
import { logFailure } from "./log";
import { inSlices } from "./slices";

const TIMEOUT_MS = 10_000;
const PIECE_BYTES = 4096;

/** A body in small pieces, since a phone hashes and decodes it in JavaScript. */
export type Pieces = Uint8Array[];

type Call<Result> = {
  path: string;
  maxBytes: number;
  /** By default, the one in the reply's own header. */
  checksum?: string;
  read: (body: Pieces) => Promise<Result>;
};

type Reply = { body: Pieces; checksum: string | null };

/** The server was reached, and refused the call or sent something other than was expected. */
export class UnusableReply extends Error {}

function serverAddress(): string {
  const setting = process.env.EXPO_PUBLIC_CATALOGUE_URL;
  if (setting) return setting.replace(/\/+$/, "");
  if (!__DEV__) return "";
  // On a phone, localhost is the phone: the server is wherever the bundle came from.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? globalThis.location?.hostname;
  return `http://${host}:${process.env.EXPO_PUBLIC_CATALOGUE_PORT ?? DEVELOPMENT_PORT}`;
}

async function receive(path: string, maxBytes: number, signal: AbortSignal): Promise<Reply> {
  const response = await fetch(serverAddress() + path, { signal, credentials: "omit" });
  if (!response.ok || !response.body) throw new UnusableReply(`${path} answered ${response.status}`);

  const reader = response.body.getReader();
  // Expo's fetch stops listening to the signal once the headers are in.
  signal.addEventListener("abort", () => void reader.cancel().catch(() => undefined));
  const body: Pieces = [];
  let size = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    size += part.value.length;
    if (size > maxBytes) throw new Error(`${path} is larger than ${maxBytes} bytes`);
    for (let at = 0; at < part.value.length; at += PIECE_BYTES)
      body.push(part.value.subarray(at, at + PIECE_BYTES));
  }
  return { body, checksum: response.headers.get(CHECKSUM_HEADER) };
}

async function receiveInTime(path: string, maxBytes: number): Promise<Reply> {
  const request = new AbortController();
  try {
    return await pTimeout(receive(path, maxBytes, request.signal), {
      milliseconds: TIMEOUT_MS,
      message: `${path} took over ${TIMEOUT_MS} ms`,
    });
  } catch (error) {
    request.abort();
    throw error;
  }
}

async function check<Result>(reply: Reply, { path, checksum, read }: Call<Result>): Promise<Result> {
  const expected = checksum ?? reply.checksum;
  const hash = sha256.create();
  await inSlices(reply.body, (piece) => hash.update(piece));
  if (expected !== null && bytesToHex(hash.digest()) !== expected)
    throw new UnusableReply(`${path} arrived damaged`);
  return await read(reply.body);
}

/** One anonymous GET, bounded in time and size, and checked against its checksum. */
export async function get<Result>(call: Call<Result>): Promise<Result> {
  const { path, maxBytes } = call;
  const reply = await receiveInTime(path, maxBytes);
  try {
    return await check(reply, call);
  } catch (damage) {
    logFailure(damage);
    // Caches on the way may have kept the bad copy. A phone's fetch has no `cache` option, but a new address passes them all.
    const uncached = `${path}${path.includes("?") ? "&" : "?"}fresh=${Date.now()}`;
    return await check(await receiveInTime(uncached, maxBytes), call);
  }
}

export async function textOf(body: Pieces): Promise<string> {
  const decoder = new TextDecoder();
  const parts: string[] = [];
  await inSlices(body, (piece) => parts.push(decoder.decode(piece, { stream: true })));
  return parts.join("") + decoder.decode();
}
