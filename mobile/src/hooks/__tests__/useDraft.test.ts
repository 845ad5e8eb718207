import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { buildUser } from "../../../../tests/support/domainFixtures";
import { useSessionStore } from "../../store/sessionStore";
import { useDraft } from "../useDraft";

jest.mock("firebase/firestore", () => ({}));

async function renderDraft(key, userId = "driver-1") {
  act(() => useSessionStore.setState({ profile: buildUser("driver", { id: userId }) }));
  const hook = renderHook((draftKey) => useDraft(draftKey, []), { initialProps: key });
  await waitFor(() => expect(hook.result.current.isLoaded).toBe(true));
  return hook;
}

async function appendEntries(hook, entries) {
  await act(async () =>
    entries.forEach((entry) => hook.result.current.setValue((value) => [...value, entry])),
  );
}

beforeEach(() => AsyncStorage.clear());

test("a draft returns after a restart, for its user only", async () => {
  const hook = await renderDraft("stop-1");
  await appendEntries(hook, ["name", "signature"]);
  hook.unmount();

  expect((await renderDraft("stop-1", "driver-2")).result.current.value).toEqual([]);
  expect((await renderDraft("stop-1")).result.current.value).toEqual(["name", "signature"]);
});

test("another key never shows the previous key's value", async () => {
  const hook = await renderDraft("stop-1");
  await appendEntries(hook, ["photo"]);

  hook.rerender("stop-2");

  expect(hook.result.current).toMatchObject({ value: [], isLoaded: false });
  await waitFor(() => expect(hook.result.current).toMatchObject({ value: [], isLoaded: true }));
});

test("a cleared draft does not return", async () => {
  const hook = await renderDraft("stop-1");
  await appendEntries(hook, ["photo"]);

  await hook.result.current.clearDraft();

  expect((await renderDraft("stop-1")).result.current.value).toEqual([]);
});
