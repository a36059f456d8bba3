import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";
import * as v from "valibot";
import { articleBodySchema, articleSchema } from "@/lib/rules/content";
import { markOf } from "@/lib/rules/edition";
import { editList } from "@/testing/edit-list";
import { ARTICLES, CATALOGUE_FOLDER, EDITION, SENSES } from "@/testing/library";
import { writeNextEdition } from "@/testing/next-edition";
import { createApi } from "./api";
import * as replies from "./reply";
import { createSite } from "./site";

const api = createApi(CATALOGUE_FOLDER);
const { id, version } = ARTICLES[0]!;
const ROUTES = ["/catalogue", "/dictionary", "/word-index", `/articles/${id}`, `/articles/${id}/bundle`];

test("every listed article and its bundle is served as the catalogue describes", async () => {
  const { articles } = v.parse(
    v.object({ articles: v.array(articleSchema) }),
    await (await api.request("/catalogue")).json(),
  );
  expect(articles).toHaveLength(ARTICLES.length);
  for (const article of articles) {
    expect(
      v.parse(articleBodySchema, await (await api.request(`/articles/${article.id}`)).json()),
    ).toMatchObject({ id: article.id, version: article.version });
    const bundle = Buffer.from(await (await api.request(`/articles/${article.id}/bundle`)).arrayBuffer());
    expect([createHash("sha256").update(bundle).digest("hex"), bundle.length]).toEqual([
      article.bundleSha256,
      article.bundleBytes,
    ]);
  }
});

test.each([EDITION.version, 999_999])("since=%d has no news", async (since) => {
  expect(await (await api.request(`/catalogue?since=${since}`)).json()).toEqual({
    version: EDITION.version,
    digest: expect.any(Number),
    articles: [],
    removed: [],
  });
});

test.each([
  ...["abc", "-1", "1.5", "", "1e3", "9".repeat(40)].map(
    (since) => [`/catalogue?since=${since}`, 400] as const,
  ),
  ...[
    "/articles/nope",
    "/articles/nope/bundle",
    "/articles/..%2Findex",
    "/articles/__proto__",
    `/articles/${id}.json`,
    "/other",
  ].map((path) => [path, 404] as const),
])("%s answers %d in JSON", async (path, status) => {
  const response = await api.request(path);
  expect([
    response.status,
    response.headers.get("Access-Control-Allow-Origin"),
    await response.json(),
  ]).toEqual([status, "*", { error: expect.any(String) }]);
});

test.each(ROUTES)("%s is read-only, cacheable and open to any origin", async (path) => {
  for (const method of ["POST", "PUT", "PATCH", "DELETE"])
    expect((await api.request(path, { method })).status).toBe(405);
  expect((await api.request(path, { method: "OPTIONS" })).status).toBe(204);
  const { headers } = await api.request(path);
  expect([headers.get("Access-Control-Allow-Origin"), headers.get("Set-Cookie")]).toEqual(["*", null]);
  expect(headers.get("Cache-Control")).toContain("public");
  expect((await api.request(path, { headers: { "If-None-Match": headers.get("ETag")! } })).status).toBe(304);
});

test("only the current version's address is cached for ever", async () => {
  const cacheControl = async (query: string) =>
    (await api.request(`/articles/${id}/bundle${query}`)).headers.get("Cache-Control");
  expect(await cacheControl(`?v=${version}`)).toContain("immutable");
  expect(await cacheControl(`?v=${version}&mark=${markOf(ARTICLES[0]!)}`)).toContain("immutable");
  expect(await cacheControl(`?v=${version}&mark=other`)).toContain("must-revalidate");
  expect(await cacheControl(`?v=${version + 1}`)).toContain("must-revalidate");
});

test("JSON is compressed for a client that accepts it", async () => {
  const asking = (encoding: string) =>
    api.request("/catalogue", { headers: { "Accept-Encoding": encoding } });
  expect(gunzipSync(await (await asking("br, gzip;q=0.8")).arrayBuffer()).toString()).toBe(
    await (await asking("gzip;q=0")).text(),
  );
});

test("a reply that gzip would not shrink is sent as it is", async () => {
  const reply = await api.request("/catalogue?since=999999", { headers: { "Accept-Encoding": "gzip" } });
  expect([reply.headers.get("Content-Encoding"), (await reply.json()).articles]).toEqual([null, []]);
});

test("the dictionary gives every sense, or what changed since a version", async () => {
  expect((await (await api.request("/dictionary")).json()).senses).toMatchObject(SENSES);
  const [changed, gone] = SENSES;
  const edit = { version: EDITION.version + 1, put: [changed!], withdraw: [gone!.id] };
  const next = createApi(editList(writeNextEdition([]), "dictionary", edit));
  expect(await (await next.request(`/dictionary?since=${EDITION.version}`)).json()).toMatchObject({
    version: edit.version,
    senses: [{ id: changed!.id }],
    removed: [gone!.id],
  });
});

test.each(ROUTES)("HEAD %s gives the length that GET sends", async (path) => {
  for (const encoding of ["gzip", "identity"]) {
    const headers = { "Accept-Encoding": encoding };
    const head = await api.request(path, { method: "HEAD", headers });
    const body = await (await api.request(path, { headers })).arrayBuffer();
    expect(head.headers.get("Content-Length")).toBe(String(body.byteLength));
  }
});

test("ready replies are kept only up to a limit, however many versions are asked for", async () => {
  const put = [{ ...ARTICLES[0]!, summaryTr: "x".repeat(1e6) }];
  const large = createApi(editList(writeNextEdition([]), "catalogue", { version: 100, put }));
  const prepare = jest.spyOn(replies, "prepareReply");
  const prepares = async (since: number) => {
    prepare.mockClear();
    await large.request(`/catalogue?since=${since}`, { method: "HEAD" });
    return prepare.mock.calls.length > 0;
  };
  for (let since = 0; since < 50; since += 1) await prepares(since);
  expect([await prepares(49), await prepares(0)]).toEqual([false, true]);
});

test.each(["/assets/gone", "/_expo/gone", "/dictionary/gone"])(
  "%s is a 404 that no cache keeps",
  async (path) => {
    const { status, headers } = await createSite(CATALOGUE_FOLDER, "public").request(path);
    expect([status, headers.get("Cache-Control")]).toEqual([404, "no-store"]);
  },
);
