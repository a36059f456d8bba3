import { checkArticles, readWithDrafts } from "../check-library";
import { publishLibrary } from "../publish-library";
import { CONTENT_FOLDER } from "../read-library";
import { exitOnProblems } from "./exit-on-problems";

const draftPaths = process.argv.slice(2);
const library = readWithDrafts(CONTENT_FOLDER, draftPaths);

void checkArticles(library.articles, library, CONTENT_FOLDER).then((problems) => {
  exitOnProblems(problems);
  const { version, changed } = publishLibrary(library, draftPaths, CONTENT_FOLDER);
  console.log(`Catalogue version ${version}. Articles and senses changed: ${changed.length}.`);
});
