/** A phone runs one copy of the app, so its records can't be taken over. See the web twin. */
export const claimRecords: (onTakenOver: () => void) => void = () => undefined;
