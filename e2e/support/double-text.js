// Runs in the page. Browsers have no system text size, so this doubles every piece of text but the icons.
const texts = [...document.querySelectorAll("#root *, [role=dialog] *")]
  .filter(
    (node) =>
      node.matches("input") ||
      [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE) ||
      node.matches("span[lang]"),
  )
  .map((node) => ({ node, style: getComputedStyle(node) }))
  .filter(({ node, style }) => !style.fontFamily.includes("Icons") && !node.dataset.doubled)
  .map(({ node, style }) => ({ node, size: parseFloat(style.fontSize), line: parseFloat(style.lineHeight) }));

for (const { node, size, line } of texts) {
  node.dataset.doubled = "true";
  node.style.fontSize = `${2 * size}px`;
  node.style.lineHeight = `${2 * line}px`;
}
