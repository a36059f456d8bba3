import { buildEdition } from "@/publisher/build-edition";
import { exitOnProblems } from "@/publisher/commands/exit-on-problems";
import { EMPTY_LEDGER, updateLedger } from "@/publisher/ledger";
import { readLibrary } from "@/publisher/read-library";
import { writeAppPack, writeServerFiles } from "@/publisher/write-edition";
import { FIXED_BUILD, FIXED_CONTENT } from "./folders";

const library = readLibrary(FIXED_CONTENT);
exitOnProblems(library.problems);
const edition = buildEdition(library, updateLedger(EMPTY_LEDGER, library).ledger);
writeServerFiles(edition, `${FIXED_BUILD}/catalogue`);
writeAppPack(edition, FIXED_BUILD, FIXED_CONTENT);
