import { createApi } from "@/server/api";
import { startStandIn, type StandIn } from "@/server/stand-in";
import { CATALOGUE_FOLDER } from "./library";

/** Gives each test of a file its own stand-in server, and points the app at it. */
export function serveCatalogue() {
  const server = { publish: (folder: string) => server.setSite(createApi(folder)) } as StandIn & {
    publish: (folder: string) => void;
  };
  const firstSite = createApi(CATALOGUE_FOLDER);
  beforeEach(async () => {
    Object.assign(server, await startStandIn(firstSite));
    process.env.EXPO_PUBLIC_CATALOGUE_URL = server.url;
  });
  afterEach(() => {
    server.close();
    jest.restoreAllMocks();
  });
  return server;
}
