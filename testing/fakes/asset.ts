import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { device } from "./device";

export const Asset = {
  fromModule: (path: string) => ({
    downloadAsync() {
      const localUri = `file:///My%20App/bundle/${basename(path)}`;
      device.assets.set(localUri, readFileSync(path, "utf8"));
      return Promise.resolve({ localUri });
    },
  }),
};
