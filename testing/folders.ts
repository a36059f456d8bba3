/** A few articles a level, frozen with their senses, so that publishing never changes a test. */
export const FIXED_CONTENT = "testing/content";
export const FIXED_BUILD = "dist/fixed";

/** The benchmark and the store's screenshots ask for the real library instead. */
export const BUILD = process.env.REAL_LIBRARY ? "dist" : FIXED_BUILD;
export const WEB_FOLDER = `${BUILD}/web`;
