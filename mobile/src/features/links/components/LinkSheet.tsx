import type { CreatedLink, LinkKind } from "@tallyway/domain/callables/links";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ShareLinkPanel from "../../../components/ShareLinkPanel";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import { useFormat } from "../../../i18n/useFormat";
import LinkList from "./LinkList";

type Props = {
  kind: LinkKind;
  state: TransportState;
  createdLink: CreatedLink | null;
  isPending: boolean;
  errorMessage: string | null;
  /** Omitted when the transport takes no new link. */
  onCreate?: () => unknown;
  onClose: () => void;
  /** The fields of a new link. */
  children: ReactNode;
};

/** Shows the form and the valid links, and after `onCreate` the new link to pass on. */
export default function LinkSheet(props: Props): ReactNode {
  const { kind, state, createdLink, isPending, errorMessage, onCreate, onClose, children } = props;
  const { t } = useTranslation(["links", "common"]);
  const { formatDateTime } = useFormat();
  const sheetProps = { isVisible: true, title: t(`${kind}.title`), onClose };

  if (createdLink) {
    const { reference } = state.transport;
    return (
      <Sheet
        {...sheetProps}
        footer={<Button variant="secondary" label={t("common:actions.done")} onPress={onClose} />}
      >
        <ShareLinkPanel url={createdLink.url} message={t(`${kind}.shareMessage`, { reference })} />
        <Notice message={t("shownOnce", { time: formatDateTime(createdLink.expires_at) })} />
      </Sheet>
    );
  }
  const footer = onCreate && (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={t("create")} isLoading={isPending} onPress={onCreate} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <AppText variant="small" color="secondaryText">
        {t(`${kind}.explanation`)}
      </AppText>
      {onCreate && children}
      <LinkList kind={kind} state={state} />
    </Sheet>
  );
}
