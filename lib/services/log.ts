const MAX_ENTRIES = 100;
const MAX_ENTRY_LENGTH = 4000;

const entries: string[] = [];

function describe(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const heading = `${error.name}: ${error.message}`;
  // Hermes and Chromium begin the stack with the heading, and other browsers don't.
  return error.stack?.startsWith(heading) ? error.stack : `${heading}\n${error.stack ?? ""}`;
}

/** Kept in memory and sent nowhere. The learner can copy it from Settings. */
export function logFailure(error: unknown): void {
  entries.push(`${new Date().toISOString()} ${describe(error)}`.slice(0, MAX_ENTRY_LENGTH));
  entries.splice(0, entries.length - MAX_ENTRIES);
}

export function logText(): string {
  return entries.join("\n");
}
