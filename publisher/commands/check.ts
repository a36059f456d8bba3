import { checkLibrary } from "../check-library";
import { blindShares, describeShare } from "../checks/answer-bias";
import { exitOnProblems } from "./exit-on-problems";

void checkLibrary(process.argv.slice(2)).then(({ articles, problems }) => {
  exitOnProblems(problems);
  console.log(`Blind guesses: ${blindShares(articles).shares.map(describeShare).join(", ")}`);
  console.log(`Articles checked: ${articles.length}. No problems.`);
});
