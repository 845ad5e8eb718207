import type { UserProfile } from "@tallyway/domain/model/users";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import RowGroup from "../../../components/ui/RowGroup";
import Section from "../../../components/ui/Section";
import TextField from "../../../components/ui/TextField";
import { filterMembers, MIN_SEARCHABLE_MEMBER_COUNT } from "../filterMembers";
import MemberRow from "./MemberRow";

const GROUPS = ["pending", "driver", "dispatcher", "blocked"] as const;
const PAGE_SIZE = 50;

function getGroup(member: UserProfile): string {
  return member.status === "active" ? member.role : member.status;
}

export default function MemberList({ members }: { members: UserProfile[] }): ReactNode {
  const { t } = useTranslation(["team", "common"]);
  const [searchText, setSearchText] = useState("");
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matches = filterMembers(members, searchText);
  const dispatcherCount = members.filter((member) => getGroup(member) === "dispatcher").length;

  return (
    <>
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <TextField
          label={t("search")}
          placeholder={t("search")}
          isLabelHidden
          icon="search-outline"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {GROUPS.map((group) => {
        const groupMembers = matches.filter((member) => getGroup(member) === group);
        if (groupMembers.length === 0) return null;
        return (
          <Section key={group} title={t(`groups.${group}`, { total: groupMembers.length })}>
            <RowGroup>
              {groupMembers.slice(0, rowLimit).map((member) => (
                <MemberRow
                  key={member.id}
                  member={member}
                  isLastDispatcher={group === "dispatcher" && dispatcherCount === 1}
                />
              ))}
            </RowGroup>
            {groupMembers.length > rowLimit && (
              <Button
                variant="text"
                label={t("common:actions.showMore")}
                onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
              />
            )}
          </Section>
        );
      })}
      {matches.length === 0 && <EmptyState icon="search-outline" message={t("noMatches")} />}
      {members.length === 1 && <EmptyState icon="people-outline" message={t("empty")} />}
    </>
  );
}
