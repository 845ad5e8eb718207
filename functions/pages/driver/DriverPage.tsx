import type { JSX } from "preact";
import type { DriverView } from "../../src/links/views";
import ExpiredNotice from "../shared/ExpiredNotice";
import PageHeader from "../shared/PageHeader";
import type { ViewState } from "../shared/ViewSource";
import Conversation from "./Conversation";
import type { Answer, OutboxState } from "./Outbox";
import RefusedAnswer from "./RefusedAnswer";

type Props = ViewState<DriverView> &
  OutboxState & {
    onAnswer: (answer: Answer) => void;
    onRemove: (id: string) => void;
    onLanguageChange: (language: string) => void;
  };

export default function DriverPage(props: Props): JSX.Element {
  const { view, entries, isOffline, hasStorageFailed, hasFiledSignature, onAnswer, onRemove } = props;
  const { content: conversation, labels } = view;
  const pendingEntries = entries.filter((entry) => !entry.isRefused);
  const refusedAnswers = entries
    .filter((entry) => entry.isRefused)
    .map((entry) => <RefusedAnswer key={entry.id} entry={entry} labels={labels} onRemove={onRemove} />);
  const isUnsaved = hasStorageFailed && pendingEntries.length > 0;

  return (
    <div className="page">
      <PageHeader view={view} subtitle={conversation?.progress} onLanguageChange={props.onLanguageChange} />
      <div role="status">
        {isOffline && <p className="banner warning">{isUnsaved ? labels.storageFailed : labels.offline}</p>}
        {hasFiledSignature && <p className="banner success">{labels.filed}</p>}
      </div>
      {conversation ? (
        <Conversation {...{ conversation, labels, pendingEntries, isOffline, onAnswer }}>
          {refusedAnswers}
        </Conversation>
      ) : (
        <main className="scroll">
          <ExpiredNotice view={view} />
          {refusedAnswers}
        </main>
      )}
    </div>
  );
}
