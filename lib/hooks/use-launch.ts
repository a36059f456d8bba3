import { useEffect, useState } from "react";
import { preloadTexts } from "@/lib/state/article-texts";
import { loadCatalogue } from "@/lib/state/catalogue";
import { watchClock } from "@/lib/state/clock";
import { watchForeground } from "@/lib/state/foreground";
import { syncLibrary } from "@/lib/state/library-sync";
import { useNetwork, watchNetwork } from "@/lib/state/network";
import { recheckPremium } from "@/lib/state/premium";
import { loadRecords, loadWords, useStorageStatus, type StorageStatus } from "@/lib/state/records";

const BACKGROUND_WORK_AFTER_MS = 600;

/** Loads what the first screen needs, and starts the rest once that screen is up. */
export function useLaunch(): StorageStatus["phase"] {
  const [catalogueLoaded, setCatalogueLoaded] = useState(false);
  // Begun before the first render, so that the disk works meanwhile.
  const [catalogueLoading] = useState(loadCatalogue);
  const recordsPhase = useStorageStatus((status) => status.phase);
  const phase = catalogueLoaded ? recordsPhase : "loading";

  useEffect(() => {
    // Android can rebuild the screens while the stores live on.
    if (useStorageStatus.getState().phase !== "ready") void loadRecords();
    void catalogueLoading.then(() => setCatalogueLoaded(true));
  }, [catalogueLoading]);
  useEffect(() => watchClock(), []);
  useEffect(() => watchForeground(), []);
  useEffect(() => watchNetwork(), []);

  useEffect(() => {
    if (phase !== "ready") return;
    preloadTexts();
    const frame = requestAnimationFrame(() => void loadWords());
    const timer = setTimeout(() => {
      void recheckPremium();
      void syncLibrary();
    }, BACKGROUND_WORK_AFTER_MS);
    const stopWatching = useNetwork.subscribe((network, before) => {
      if (network.online && !before.online) void syncLibrary();
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      stopWatching();
    };
  }, [phase]);

  return phase;
}
