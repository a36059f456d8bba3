import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Whether VoiceOver or TalkBack is on. A browser can't tell, and its pages suit both cases. */
export function useScreenReader(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS === "web") return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const listening = AccessibilityInfo.addEventListener("screenReaderChanged", setOn);
    return () => listening.remove();
  }, []);
  return on;
}
