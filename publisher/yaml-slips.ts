import { visit, type Document, type YAMLError } from "yaml";
import { hasCurlyOuterQuotes } from "./typed-text";

export type Slip = { offset: number; cause: string };

function explain({ code, message, pos: [offset] }: YAMLError, text: string): string {
  const line = text.slice(text.lastIndexOf("\n", offset - 1) + 1).split("\n", 1)[0] ?? "";
  const value = line.replace(/^[\s-]*(\w+:)?\s*/, "");
  const quotes = value.split('"').length - 1;
  if (/^```/m.test(text)) return "a line of ``` is Markdown, not part of the article; delete it";
  if (code === "MULTIPLE_DOCS")
    return "a line of --- starts a second document; delete it, and keep one article a file";
  if (code === "RESOURCE_EXHAUSTION") return "it is nested too deeply to be read";
  if (code === "TAB_AS_INDENT") return "this line is indented with a tab; use spaces";
  if (code === "DUPLICATE_KEY") return "this field or label is written twice; delete or rename one";
  if (value.startsWith('"') && quotes > 2)
    return 'a straight " inside a quoted value ends it early; type “ ” inside the value';
  if (value.startsWith('"') && quotes < 2)
    return 'this value opens with " and is never closed; end it with a straight "';
  if (/^[“”‘]/.test(value) && /[{:]/.test(value))
    return 'curly quotes do not protect a value; put straight " round it';
  if (value.includes(": ") || /^[{[%@`*&!>'"]/.test(value))
    return 'this value holds a colon or starts with a sign; put straight " round all of it';
  return `not valid YAML (${message}); check the indentation and quotes of this line and the one above`;
}

/** Typing that YAML refuses, or would read as something other than was meant. */
export function findSlips(document: Document, text: string): Slip[] {
  const [error] = document.errors;
  if (error) return [{ offset: error.pos[0], cause: explain(error, text) }];

  const slips: Slip[] = [];
  visit(document, {
    Alias(_, { range }) {
      slips.push({
        offset: range?.[0] ?? 0,
        cause: 'a value that starts with * is read as an alias; put straight " round it',
      });
    },
    Scalar(_, { type, range, source = "", tag, anchor }) {
      if (!range) return;
      const [offset, end] = range;
      const add = (cause: string): number => slips.push({ offset, cause });
      if (tag ?? anchor)
        add('a first word that starts with ! or & would be dropped; put straight " round the value');
      if (type !== "PLAIN") return;
      if (/^[ \t]+#/.test(text.slice(end, end + 200)))
        add(
          'the text from # on would be dropped; put straight " round the value, or a comment on its own line',
        );
      if (hasCurlyOuterQuotes(source))
        add(
          'curly quotes round a value would become part of it; change them to straight ", or put straight ones round them',
        );
    },
  });
  return slips;
}
