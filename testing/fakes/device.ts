/** What the fake phone holds. It is on the global object, so it outlives a restart of the app's modules. */
const fresh = () => ({
  storage: new Map<string, string>(),
  files: new Map<string, string | Uint8Array>(),
  /** The app's own files that it has asked for. */
  assets: new Map<string, string>(),
  /** Runs before each single key is written, and may throw. */
  beforeWrite: undefined as ((key: string) => void) | undefined,
  failReads: false,
});

export const device = ((globalThis as { fakeDevice?: ReturnType<typeof fresh> }).fakeDevice ??= fresh());

export function wipeDevice(stored: Record<string, string> = {}) {
  Object.assign(device, fresh(), { storage: new Map(Object.entries(stored)) });
}
