import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDependencies } from "../../dependencies";
import type { Account, SessionState } from "../../store/sessionStore";
import { getStorageKey, parseStoredValue } from "../storage/keyValueStorage";

const ACCOUNT_KEY = "tallyway/account";

type SessionData = Pick<SessionState, "profile" | "carrier" | "principals">;

export async function readStoredAccount(): Promise<Account | null> {
  const text = await getDependencies().firebase.accountStorage.getItem(ACCOUNT_KEY);
  return parseStoredValue<{ schema_version: 1; account: Account }>(text)?.account ?? null;
}

export function storeAccount(account: Account | null): Promise<void> {
  const { accountStorage } = getDependencies().firebase;
  return account
    ? accountStorage.setItem(ACCOUNT_KEY, JSON.stringify({ schema_version: 1, account }))
    : accountStorage.removeItem(ACCOUNT_KEY);
}

export async function readStoredSession(userId: string): Promise<SessionData | null> {
  const text = await AsyncStorage.getItem(getStorageKey(userId, "session"));
  return parseStoredValue<{ schema_version: 1; session: SessionData }>(text)?.session ?? null;
}

export function storeSession(userId: string, { profile, carrier, principals }: SessionData): Promise<void> {
  const value = { schema_version: 1, session: { profile, carrier, principals } };
  return AsyncStorage.setItem(getStorageKey(userId, "session"), JSON.stringify(value));
}
