import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { resolve } from "node:path";
import { LIST_NAMES } from "@/lib/rules/edition";
import { savedWords, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import { expect, test } from "./support/app";

const { article, body } = articleAt("B1", 1);

test("a study visit sends only the API's anonymous GETs and requests for the app's files", async ({
  app,
  page,
  baseURL,
}) => {
  const sent: Promise<string>[] = [];
  page.on("request", (request) =>
    sent.push(
      request
        .allHeaders()
        .then((headers) =>
          `${request.method()} ${request.url().replace(baseURL!, "")} ${headers.cookie ?? ""}${headers.authorization ?? ""}`.trim(),
        ),
    ),
  );
  const [read, downloaded] = [4, 5].map((position) => articleAt("B1", position));
  await app.open("/library", subscribed(), ...savedWords(body, 4));
  await app.tap(
    `download-${downloaded!.article.id}`,
    `article-row-${read!.article.id}`,
    `key-word-${read!.body.keyWords[0]!.id}`,
    "word-save",
    "sheet-close",
    "take-test",
  );
  await app.takeTest(read!.body, 3);
  await app.tap(
    "test-done",
    "tab-words",
    "open-flashcards",
    "card-flip",
    "card-knew",
    "back",
    "open-challenge",
    "challenge-start",
    "challenge-option-0",
  );

  const ownFile = /^GET \/(library|favicon\.ico|(_expo|assets)\/[^? ]+)$/;
  expect(
    (await Promise.all(sent))
      .filter((request) => !ownFile.test(request))
      .map((request) => request.replace(/=\w+/g, "=N"))
      .sort(),
  ).toEqual(
    [
      ...LIST_NAMES.map((name) => `GET /${name}?since=N`),
      `GET /articles/${read!.article.id}?v=N&mark=N`,
      `GET /articles/${downloaded!.article.id}/bundle?v=N&mark=N`,
    ].sort(),
  );
});

test("a damaged record, a full disk and newer records are each reported", async ({ app, page }) => {
  await app.open(`/article/${article.id}/words`);
  await app.id("article-challenge").waitFor();
  await page.evaluate(() => localStorage.setItem("reading:v2:profile", "{broken"));
  await page.reload();
  await expect(app.id("storage-problem")).toContainText("set aside: 1");
  await app.button("Close").click();

  await page.evaluate(() => {
    for (let size = 2 ** 23, part = 0; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${part++}`, "x".repeat(size));
      } catch {
        // Too large for what is left; the next is half the size.
      }
    }
  });
  await app.tap(`save-${body.keyWords[0]!.lemma}`);
  await expect(app.id("storage-problem")).toContainText("could not be saved");
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith("filler") && localStorage.removeItem(key)),
  );
  await app.button("Retry").click();
  await expect(app.id("storage-problem")).toHaveCount(0);
  expect(await app.rows("words")).toHaveLength(1);

  await page.evaluate(() => localStorage.setItem("reading:v3:profile", "{}"));
  await page.reload();
  await expect(app.id("records-unavailable")).toContainText("newer version");
});

test("an unknown address or article says so and leads to the Library", async ({ app, page }) => {
  await app.open("/no/such/page");
  await expect(app.text("There is no such page.")).toBeVisible();
  await page.goto("/article/gone");
  await app.button("Open the Library").click();
  await expect(app.id("library-list")).toBeVisible();
});

test("the server keeps to its folders, and answers API paths in JSON", async ({ request }) => {
  for (const path of ["/..%2fserver.cjs", "/%2e%2e/catalogue/index.json", "/articles/a/b/c", "/missing.js"]) {
    const response = await request.get(path);
    expect([path, response.status(), response.headers()["content-type"]]).toEqual([
      path,
      404,
      "application/json",
    ]);
  }
});

test("the command runs from any folder, explains itself, and stops cleanly", async ({ request }) => {
  const command = resolve("dist/server.cjs");
  const run = (env: object, ...options: string[]) =>
    spawnSync(process.execPath, [command, ...options], { env: { ...process.env, ...env }, encoding: "utf8" });
  expect(run({}, "--help")).toMatchObject({ status: 0, stdout: expect.stringContaining("PORT") });
  expect(run({}, "--nope")).toMatchObject({ status: 1, stderr: expect.stringContaining("--nope") });
  expect(run({ PORT: "eighty" })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not "eighty"'),
  });

  const server = spawn(process.execPath, [command], {
    cwd: tmpdir(),
    env: { ...process.env, PORT: "0", HOST: "127.0.0.1" },
  });
  const [address] = /http\S+/.exec(String(await once(server.stdout, "data")))!;
  const answers = await Promise.all(
    ["/library", "/catalogue"].map(async (path) => (await request.get(address + path)).status()),
  );
  server.kill("SIGTERM");
  expect([answers, await once(server, "exit")]).toEqual([
    [200, 200],
    [0, null],
  ]);
});
