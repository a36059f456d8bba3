import { CONTENT_FOLDER, readArticles, readWords } from "../read-library";
import { doubtfulWords } from "../senses/doubts";
import { exitOnProblems } from "./exit-on-problems";

const draftPaths = process.argv.slice(2);
const words = readWords(CONTENT_FOLDER, draftPaths);
const { articles, problems } = readArticles(draftPaths.length > 0 ? draftPaths : [CONTENT_FOLDER], words);

for (const { file, sentences, pathOf } of articles) {
  console.log(file);
  for (const sentence of sentences) {
    const doubts = doubtfulWords(sentence, words.lexicon);
    if (doubts.length > 0)
      console.log(`  ${pathOf(sentence.id).at(-1)}: ${sentence.en}\n    ${doubts.join("; ")}`);
  }
}
exitOnProblems([...words.problems, ...problems]);
