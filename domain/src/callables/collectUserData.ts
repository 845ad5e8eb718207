import { userDataSectionSchema, type UserDataPage, type UserDataSection } from "./users";

type FetchPage = (input: { section: UserDataSection; cursor: string | null }) => Promise<UserDataPage>;

async function collectSection(
  fetchPage: FetchPage,
  section: UserDataSection,
): Promise<UserDataPage["records"]> {
  const records: UserDataPage["records"] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchPage({ section, cursor });
    records.push(...page.records);
    cursor = page.next_cursor;
  } while (cursor !== null);
  return records;
}

/** Reads every page of `exportUserData` and returns the records by section. */
export async function collectUserData(
  fetchPage: FetchPage,
): Promise<Record<string, UserDataPage["records"]>> {
  const entries = userDataSectionSchema.options.map(
    async (section) => [section, await collectSection(fetchPage, section)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}
