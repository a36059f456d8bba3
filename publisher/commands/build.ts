import { buildEdition } from "../build-edition";
import { writeAppPack, writeServerFiles } from "../write-edition";
import { readLedger, updateLedger } from "../ledger";
import { CONTENT_FOLDER, readLibrary } from "../read-library";
import { exitOnProblems } from "./exit-on-problems";

const library = readLibrary();
exitOnProblems(library.problems);

const { ledger, changed } = updateLedger(readLedger(), library);
exitOnProblems(
  changed.map((id) => ({ file: CONTENT_FOLDER, cause: `${id} has changed; run npm run content:publish` })),
);

const edition = buildEdition(library, ledger);
writeServerFiles(edition, "dist/catalogue");
writeAppPack(edition, "generated");
console.log(`Built catalogue version ${edition.index.version} with ${edition.articles.length} articles.`);
