import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { logFailure } from "./log";

/** Reports now and on every change, until the returned function is called. */
export function watchConnection(report: (online: boolean) => void): () => void {
  const onState = ({ isConnected }: NetworkState): void => report(isConnected !== false);
  getNetworkStateAsync().then(onState, logFailure);
  const subscription = addNetworkStateListener(onState);
  return () => subscription.remove();
}
