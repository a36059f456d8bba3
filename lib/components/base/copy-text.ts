import { setStringAsync } from "expo-clipboard";
import { i18n } from "@/lib/i18n";
import { logFailure } from "@/lib/services/log";
import { showToast } from "./toast";

export function copyText(text: string): void {
  void setStringAsync(text)
    .catch(logFailure)
    .then((copied) => showToast(i18n.t(copied ? "common.copied" : "common.copyFailed")));
}
