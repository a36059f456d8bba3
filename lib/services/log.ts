const MAX_LINES = 200;
const MAX_LINE_LENGTH = 2000;

const lines: string[] = [];

/** Kept in memory and sent nowhere. The learner can copy it from Settings. */
export function logFailure(error: unknown): void {
  const detail = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  lines.push(`${new Date().toISOString()} ${detail}`.slice(0, MAX_LINE_LENGTH));
  lines.splice(0, lines.length - MAX_LINES);
}

export function logText(): string {
  return lines.join("\n");
}
