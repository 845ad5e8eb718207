import { collectUserData } from "@tallyway/domain/callables/collectUserData";
import { deleteAccountCallable, exportUserDataCallable } from "@tallyway/domain/callables/users";
import { Mutex } from "async-mutex";
import { reauthenticateUser } from "../../services/auth/authActions";
import { callServer } from "../../services/firebase/callServer";
import { shareFile } from "../../services/files/shareFile";
import { endSession, useSessionEndStore } from "../auth/sessionEnd";

const CALL_OPTIONS = { timeoutMs: 120_000 };

export async function exportOwnData(): Promise<void> {
  // Parallel requests would each start a function instance and share a weak connection.
  const mutex = new Mutex();
  const sections = await collectUserData((input) =>
    mutex.runExclusive(() => callServer(exportUserDataCallable, input, CALL_OPTIONS)),
  );
  await shareFile("tallyway-data.json", JSON.stringify(sections, null, 2), "application/json");
}

export async function deleteOwnAccount(password: string): Promise<void> {
  await reauthenticateUser(password);
  useSessionEndStore.setState({ isDeletingAccount: true });
  try {
    await callServer(deleteAccountCallable, {}, CALL_OPTIONS);
    await endSession({ erasesUnsentData: true });
  } finally {
    useSessionEndStore.setState({ isDeletingAccount: false });
  }
}
