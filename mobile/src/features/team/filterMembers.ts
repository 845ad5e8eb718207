import type { UserProfile } from "@tallyway/domain/model/users";
import { matchesSearch } from "@tallyway/domain/text/matchesSearch";

/** A list of members offers a search field from this length on. */
export const MIN_SEARCHABLE_MEMBER_COUNT = 8;

/** Matches `searchText` against name and e-mail address, ignoring case and accents. */
export function filterMembers(members: readonly UserProfile[], searchText: string): UserProfile[] {
  return members.filter((member) => matchesSearch(`${member.display_name} ${member.email}`, searchText));
}
