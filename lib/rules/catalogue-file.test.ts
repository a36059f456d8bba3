import * as fc from "fast-check";
import { SEEDED } from "@/testing/host";
import { ARTICLES } from "@/testing/library";
import { decodeCatalogue, encodeCatalogue } from "./catalogue-file";

const catalogues = fc
  .tuple(fc.subarray(ARTICLES.slice(0, 6), { minLength: 1 }), fc.string({ unit: "binary" }))
  .map(([articles, text]) => ({
    version: 7,
    removed: ["gone"],
    articles: articles.map((article) => ({
      ...article,
      title: `${text}\n`,
      words: article.words.map((word) => ({ ...word, tr: `\n${text}` })),
    })),
  }));

test("a cached catalogue reads back whole, whatever its text holds", () => {
  fc.assert(
    fc.property(catalogues, (catalogue) => {
      expect(decodeCatalogue(encodeCatalogue(catalogue), jest.fn())).toEqual(catalogue);
    }),
    SEEDED,
  );
});

test("a file cut short anywhere is refused", () => {
  fc.assert(
    fc.property(catalogues, fc.nat(), (catalogue, cut) => {
      const text = encodeCatalogue(catalogue);
      for (const length of [cut % text.length, text.indexOf("\n"), text.length - 1])
        expect(() => decodeCatalogue(text.slice(0, length), jest.fn())).toThrow();
    }),
    SEEDED,
  );
});
