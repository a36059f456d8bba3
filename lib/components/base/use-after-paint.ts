import { useEffect, useState } from "react";

/** Runs once the next frame has been drawn, unless the returned function is called first. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * The value, once a frame has been drawn with it; until then the one before, or at first nothing.
 * Secondary content waits on this, so that the answer to a tap is drawn without it.
 */
export function useAfterPaint<Value>(value: Value): Value | undefined {
  const [painted, setPainted] = useState<Value>();
  useEffect(() => afterPaint(() => setPainted(() => value)), [value]);
  return painted;
}
