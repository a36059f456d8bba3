import type { CreateLocator } from "./sentence-locator-types";

/** The web has no line events, but it can measure a span directly. */
export const createLocator: CreateLocator = (scroller) => ({
  blockProps: () => ({}),
  extentOf(index) {
    const page = scroller.current?.getScrollableNode() as HTMLElement | undefined;
    const box = page?.querySelector(`[data-testid="sentence-${index}"]`)?.getBoundingClientRect();
    if (!page || !box?.height) return undefined;
    const origin = page.getBoundingClientRect().top - page.scrollTop;
    return { top: box.top - origin, bottom: box.bottom - origin };
  },
});
