import { buildEdition } from "../build-edition";
import { writeAppPack, writeServerFiles } from "../write-edition";
import { LEDGER_FILE, readLedger, updateLedger } from "../ledger";
import { readLibrary } from "../read-article";
import { exitOnProblems } from "./exit-on-problems";

const { articles, problems } = readLibrary();
exitOnProblems(problems);

const { ledger, changed } = updateLedger(readLedger(), articles);
exitOnProblems(
  changed.map((id) => ({ file: LEDGER_FILE, cause: `${id} has changed; run npm run content:publish` })),
);

const edition = buildEdition(articles, ledger);
writeServerFiles(edition, "dist/catalogue");
writeAppPack(edition, "generated");
console.log(`Built catalogue version ${edition.index.version} with ${articles.length} articles.`);
