import en from "./en.json";
import tr from "./tr.json";

function placeholders(strings: object): object {
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [
      key,
      typeof value === "string"
        ? [value !== "", ...new Set(value.match(/{{\w+}}/g)?.sort())]
        : placeholders(value),
    ]),
  );
}

test("Turkish has every string that English has, with the same placeholders", () => {
  expect(placeholders(tr)).toEqual(placeholders(en));
});
