import { getDocumentAsync } from "expo-document-picker";
import { scheduleNotificationAsync } from "expo-notifications";
import { fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { encodeBackup } from "@/lib/rules/backup";
import { applyChanges, NO_RECORDS } from "@/lib/rules/records";
import { useRecords } from "@/lib/state/records";
import { device, wipeDevice } from "@/testing/fakes/device";
import { onboarded, savedWords, subscribed } from "@/testing/learner";
import { articleAt } from "@/testing/library";
import version2 from "@/testing/records-v2.json";
import { renderApp, reopenApp, wait } from "@/testing/render-app";
import { killAfter, rowsIn, snapshot } from "@/testing/stored-rows";

const oldPhone = rowsIn(version2).map(([table, key, row]) => ({ table, key, row }));
const backup = encodeBackup(applyChanges(NO_RECORDS, oldPhone), Date.parse("2027-01-06T12:00Z"));
const newPhone = [onboarded(), ...savedWords(articleAt("A1", 1).body, 2)];

async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await wait(100);
}

async function pick(text: string) {
  device.files.set("file:///picked", text);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ uri: "file:///picked" }] } as never);
  await press("backup-restore");
}

test("a backup carries everything but Premium to another phone, and asks before it replaces", async () => {
  wipeDevice(version2);
  // Late enough that the history is no longer in memory.
  jest.useFakeTimers({ now: Date.parse("2027-06-01") });
  await reopenApp("/settings");
  await press("backup-save");
  const shared = String(device.files.get(jest.mocked(shareAsync).mock.calls[0]![0]));
  screen.unmount();

  await renderApp("/settings", newPhone);
  jest.clearAllMocks();
  const before = snapshot();
  await pick(shared);
  expect(screen.getByTestId("backup-holdings")).toHaveTextContent(
    /Saved words4.*completed1.*studied15.*Badges2/,
  );
  expect(snapshot()).toEqual(before);

  await press("backup-confirm");
  expect(screen.getByTestId("toast")).toHaveTextContent("Yedek geri yüklendi.");
  expect(new Set(rowsIn(snapshot()))).toEqual(
    new Set(rowsIn(version2).filter(([table]) => table !== "entitlement")),
  );
  expect(useRecords.getState().words.size).toBe(4);
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ trigger: expect.objectContaining({ hour: 20, minute: 30 }) }),
  );
});

test("a restore leaves this phone's Premium", async () => {
  await renderApp("/settings", [...newPhone, subscribed()]);
  await pick(backup);
  await press("backup-confirm");
  expect([...useRecords.getState().entitlement.values()]).toMatchObject([{ productId: "premium.monthly" }]);
});

test("a bad file is named for what it is, and changes nothing", async () => {
  await renderApp("/settings", newPhone);
  const before = snapshot();
  for (const [text, message] of [
    [backup.slice(0, -40), /damaged/],
    [backup.replace('"box":2', '"box":5'), /damaged/],
    ['{"name":"notes"}', /not a backup/],
    [backup.replace('"format":2', '"format":3'), /newer version/],
    [" ".repeat(33 * 2 ** 20), /over 32 MB/],
  ] as const) {
    await pick(text);
    expect(screen.getByTestId("backup-problem")).toHaveTextContent(message);
  }
  expect(snapshot()).toEqual(before);
});

test("a backup that does not fit changes nothing", async () => {
  await renderApp("/settings", newPhone);
  const before = snapshot();
  await pick(backup);
  device.beforeWrite = (key) => {
    if (key.includes("sessions")) throw new Error("database or disk is full");
  };
  await press("backup-confirm");
  expect(screen.getByText(/could not be restored/)).toBeTruthy();
  expect(snapshot()).toEqual(before);
});

test.each([2, 4, 12, 22])(
  "a restore killed after %i writes changes nothing, and the next launch says so",
  async (writes) => {
    await renderApp("/settings", newPhone);
    const before = snapshot();
    await pick(backup);
    const revive = killAfter(writes);
    await press("backup-confirm");
    screen.unmount();
    expect(revive()).toBe(true);

    await reopenApp("/");
    expect(screen.getByTestId("storage-problem")).toHaveTextContent(/interrupted/);
    expect(snapshot()).toEqual(before);
  },
);
