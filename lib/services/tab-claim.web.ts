const tabs = new BroadcastChannel("reading-practice-records");

/** Each tab holds the records in memory, so only one may write them: the last to claim them. */
export function claimRecords(onTakenOver: () => void): void {
  tabs.onmessage = onTakenOver;
  tabs.postMessage("claimed");
}
