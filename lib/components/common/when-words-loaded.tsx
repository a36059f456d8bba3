import type { ReactElement } from "react";
import { useStorageStatus } from "@/lib/state/records";
import { Loading } from "../base/notice";

/** For screens that would be wrong, not just incomplete, before the saved words are in. */
export function WhenWordsLoaded({ children }: { children: ReactElement }): ReactElement {
  return useStorageStatus(({ wordsLoaded }) => wordsLoaded) ? children : <Loading />;
}
