import { describeProblem, type Problem } from "../problem";

export function exitOnProblems(problems: readonly Problem[]): void {
  if (problems.length === 0) return;
  console.error(`${problems.map(describeProblem).join("\n")}\nProblems: ${problems.length}.`);
  process.exit(1);
}
