import { checkLibrary } from "../check-library";
import { catalogueVersion, readLedger, updateLedger, writeLedger } from "../ledger";
import { exitOnProblems } from "./exit-on-problems";

void checkLibrary().then(({ articles, problems }) => {
  exitOnProblems(problems);
  const { ledger, changed } = updateLedger(readLedger(), articles);
  writeLedger(ledger);
  console.log(`Catalogue version ${catalogueVersion(ledger)}. Articles changed: ${changed.length}.`);
});
