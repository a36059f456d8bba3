declare module "wink-lemmatizer" {
  const lemmatize: Record<"noun" | "verb" | "adjective", (word: string) => string>;
  export default lemmatize;
}

declare module "wink-lexicon/src/*-exceptions.js" {
  const lemmaOfForm: Record<string, string>;
  export default lemmaOfForm;
}
