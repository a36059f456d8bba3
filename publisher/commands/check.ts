import { checkArticles, readWithDrafts } from "../check-library";
import { describeShare, sharesByKind } from "../checks/answer-bias";
import { CONTENT_FOLDER } from "../read-library";
import { exitOnProblems } from "./exit-on-problems";

const draftPaths = process.argv.slice(2);
const library = readWithDrafts(CONTENT_FOLDER, draftPaths);
const checked = draftPaths.length > 0 ? library.drafts : library.articles;

void checkArticles(checked, library, CONTENT_FOLDER).then((problems) => {
  exitOnProblems(problems);
  for (const [kind, shares] of sharesByKind(checked)) {
    const best = shares.filter(({ items }) => items > 0).slice(0, 3);
    if (best.length > 0) console.log(`Best blind guesses at ${kind}: ${best.map(describeShare).join(", ")}`);
  }
  console.log(`Articles checked: ${checked.length}. No problems.`);
});
