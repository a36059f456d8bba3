import type * as Texts from "@/lib/state/article-texts";
import type * as Catalogue from "@/lib/state/catalogue";
import type * as Challenge from "@/lib/state/challenge";
import type * as Network from "@/lib/state/network";
import type * as Dictionary from "@/lib/state/dictionary";
import type * as Downloads from "@/lib/state/downloads";
import type * as Sync from "@/lib/state/library-sync";
import type * as Preferences from "@/lib/state/preferences";
import type * as Premium from "@/lib/state/premium";
import type * as Records from "@/lib/state/records";
import type * as Search from "@/lib/state/search";
import type * as Actions from "@/lib/state/study-actions";

type App = typeof Catalogue &
  typeof Challenge &
  typeof Network &
  typeof Dictionary &
  typeof Texts &
  typeof Sync &
  typeof Search &
  typeof Downloads &
  typeof Preferences &
  typeof Premium &
  typeof Records &
  typeof Actions;

const MODULES = [
  "article-texts",
  "catalogue",
  "challenge",
  "network",
  "dictionary",
  "library-sync",
  "search",
  "downloads",
  "preferences",
  "premium",
  "records",
  "study-actions",
];

/** Starts the app's state afresh, with nothing left in memory from an earlier launch. */
export async function launch(): Promise<App> {
  jest.resetModules();
  const app = Object.assign({}, ...MODULES.map((name) => jest.requireActual(`@/lib/state/${name}`))) as App;
  await Promise.all([app.loadRecords(), app.loadCatalogue()]);
  if (app.useStorageStatus.getState().phase === "ready") await app.loadWords();
  return app;
}
