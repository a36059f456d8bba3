export type FieldPath = readonly (string | number)[];

/** A fault at a field of one article file. */
export type Finding = { path: FieldPath; cause: string };

export type Problem = { file: string; line?: number; cause: string };

/** A mistake in what the author typed, as opposed to a fault in this program. */
export class AuthoringError extends Error {}

export function describeProblem({ file, line, cause }: Problem): string {
  return `${file}${line === undefined ? "" : `:${line}`}: ${cause}`;
}

/** Runs one step, and reports an author's mistake in it without stopping the others. */
export function attempt<Result>(step: () => Result, report: (cause: string) => unknown): Result | undefined {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof AuthoringError)) throw error;
    report(error.message);
    return undefined;
  }
}
