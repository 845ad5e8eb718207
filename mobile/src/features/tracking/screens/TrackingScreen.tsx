import { LIMITS } from "@tallyway/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import EmptyState from "../../../components/ui/EmptyState";
import Notice from "../../../components/ui/Notice";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useLicenceFlags, useProfile } from "../../../store/sessionStore";
import ReferenceResult from "../components/ReferenceResult";
import ReferenceSearchField from "../components/ReferenceSearchField";
import RunningTransports from "../components/RunningTransports";

export default function TrackingScreen(): ReactNode {
  const { t } = useTranslation(["tracking", "common"]);
  const navigation = useAppNavigation();
  const reference = String(useRouteParams("Tracking")?.reference ?? "").trim();
  const { principal_id: principalId, company_name: companyName } = useProfile();
  const flags = useLicenceFlags(principalId);

  if (principalId === null || flags?.tracking === false) {
    return (
      <Screen variant="tab" title={t("title")} subtitle={companyName}>
        <EmptyState icon="lock-closed-outline" message={t("notLicensed")} />
      </Screen>
    );
  }

  const isTooLong = reference.length > LIMITS.maxReferenceLength;
  return (
    <Screen
      variant="tab"
      title={t("title")}
      subtitle={companyName}
      headerContent={
        <ReferenceSearchField
          reference={reference}
          onSearch={(text) => navigation.setParams({ reference: text || undefined })}
        />
      }
    >
      {reference === "" && <RunningTransports principalId={principalId} />}
      {isTooLong && (
        <Notice
          tone="danger"
          message={t("common:validation.maxLength", { count: LIMITS.maxReferenceLength })}
        />
      )}
      {reference !== "" && !isTooLong && <ReferenceResult principalId={principalId} reference={reference} />}
    </Screen>
  );
}
