import { create } from "zustand";
import { watchConnection } from "@/lib/services/connection";

export const useNetwork = create<{ online: boolean }>(() => ({ online: true }));

export function watchNetwork(): () => void {
  return watchConnection((online) => useNetwork.setState({ online }));
}
