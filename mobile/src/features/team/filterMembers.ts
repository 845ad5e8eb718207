import type { UserProfile } from "@tallyway/domain/model/users";

/** A list of members offers a search field from this length on. */
export const MIN_SEARCHABLE_MEMBER_COUNT = 8;

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}

/** Matches `searchText` against name and e-mail address, ignoring case and accents. */
export function filterMembers(members: readonly UserProfile[], searchText: string): UserProfile[] {
  const searchKey = normalizeText(searchText);
  return members.filter((member) =>
    normalizeText(`${member.display_name} ${member.email}`).includes(searchKey),
  );
}
