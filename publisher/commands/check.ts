import { checkLibrary } from "../check-library";
import { blindShares, describeShare } from "../checks/answer-bias";
import { describeProblem } from "../problem";

void checkLibrary(process.argv.slice(2)).then(({ articles, problems }) => {
  for (const problem of problems) console.error(describeProblem(problem));
  console.log(`Blind guesses: ${blindShares(articles).shares.map(describeShare).join(", ")}`);
  console.log(`Articles read: ${articles.length}. Problems: ${problems.length}.`);
  process.exitCode = problems.length > 0 ? 1 : 0;
});
