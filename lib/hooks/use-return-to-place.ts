import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useStorageStatus } from "@/lib/state/records";

/** The screens close while another browser tab has the records. This reopens the one that was showing. */
export function useReturnToPlace(ready: boolean): void {
  const pathname = usePathname();
  const place = useRef<string>(undefined);
  useEffect(
    () =>
      useStorageStatus.subscribe(({ phase }) => {
        if (phase === "elsewhere") place.current ??= pathname;
      }),
    [pathname],
  );
  useEffect(() => {
    if (!ready || !place.current) return;
    router.navigate(place.current);
    place.current = undefined;
  }, [ready]);
}
