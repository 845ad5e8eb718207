import type { SignedContent } from "@tallyway/domain/conversation/messages";
import type { ComponentChildren, JSX } from "preact";
import { useLayoutEffect, useRef, useState } from "preact/hooks";
import type { ChatEntry, ConversationView, DriverView } from "../../src/links/views";
import FactList from "../shared/FactList";
import { getLinkUrl } from "../shared/ViewSource";
import { readPosition, resizePhoto } from "./capture";
import Composer from "./Composer";
import { findOpenPrompt } from "./findOpenPrompt";
import type { Answer, OutboxEntry } from "./Outbox";
import SignatureDialog from "./SignatureDialog";

/** The second tap of a double tap must not answer the next question, however fast that arrives. */
const DOUBLE_TAP_MS = 500;

type Props = {
  conversation: ConversationView;
  labels: DriverView["labels"];
  pendingEntries: OutboxEntry[];
  isOffline: boolean;
  onAnswer: (answer: Answer) => void;
  children: ComponentChildren;
};

function Bubble({
  author,
  text,
  caption,
  photoPath,
  photoLabel,
}: ChatEntry & { photoLabel?: string }): JSX.Element {
  return (
    <div className={`bubble ${author}`}>
      {caption && <p className="label">{caption}</p>}
      {photoPath && <img src={getLinkUrl(photoPath)} alt={photoLabel} loading="lazy" />}
      <p>{text}</p>
    </div>
  );
}

export default function Conversation(props: Props): JSX.Element {
  const { conversation, labels, pendingEntries, isOffline, onAnswer, children } = props;
  const { entries } = conversation;
  const prompt = findOpenPrompt(
    conversation,
    pendingEntries.map(({ content }) => content),
  );
  const { question, details, choices, expects } = prompt ?? conversation;
  const promptRef = useRef<HTMLDivElement>(null);
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [signing, setSigning] = useState<{ signedContent: SignedContent; details: string[] } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A signature is void once the server no longer asks for it, or the quantities above it change.
  const isSignatureRequested =
    choices.some(({ action }) => action.type === "capture_signature") &&
    details.join() === signing?.details.join();
  if (signing && prompt && !isSignatureRequested) setSigning(null);

  useLayoutEffect(() => {
    const showPrompt = (): void => promptRef.current?.scrollIntoView();
    showPrompt();
    // The keyboard resizes the page.
    addEventListener("resize", showPrompt);
    return () => removeEventListener("resize", showPrompt);
  }, [entries, pendingEntries.length, isOffline, errorMessage]);

  async function captureAnswer(createAnswer: () => Promise<Answer>, failureMessage: string): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    await createAnswer().then(onAnswer, () => setErrorMessage(failureMessage));
    setIsBusy(false);
  }

  function sendPhoto(input: HTMLInputElement): void {
    const file = input.files?.[0];
    input.value = "";
    if (!file) return;
    void captureAnswer(
      async () => ({ content: { kind: "photo" }, label: labels.photo, image: await resizePhoto(file) }),
      labels.photoFailed,
    );
  }

  function sendTappedAnswer(answer: Answer): void {
    setIsBusy(true);
    setSigning(null);
    setErrorMessage(null);
    setTimeout(() => setIsBusy(false), DOUBLE_TAP_MS);
    onAnswer(answer);
  }

  function selectChoice({ label, action }: ConversationView["choices"][number]): void {
    if (action.type === "capture_photo") fileInputRef.current?.click();
    else if (action.type === "capture_signature") setSigning({ signedContent: action, details });
    else if (action.type !== "capture_position")
      sendTappedAnswer({ content: { kind: "choice", action, label }, label });
    else
      void captureAnswer(
        async () => ({ content: await readPosition(), label: labels.position }),
        labels.positionFailed,
      );
  }

  return (
    <main className="conversation">
      <div className="scroll" tabIndex={0}>
        <div className="stack log" role="log" aria-label={labels.conversation}>
          {entries.map((entry, index) => (
            <Bubble key={index} {...entry} photoLabel={labels.photo} />
          ))}
          {pendingEntries.map(({ id, label }) => (
            <Bubble
              key={id}
              author="driver"
              text={label}
              caption={isOffline ? labels.waiting : labels.sending}
            />
          ))}
        </div>
        {children}
        <div className="stack" ref={promptRef} aria-live="polite">
          {prompt && (
            <section className="card prompt">
              <h2>{question}</h2>
              <FactList facts={details} />
            </section>
          )}
          {errorMessage && (
            <p className="error" role="alert">
              {errorMessage}
            </p>
          )}
          {prompt && (
            <div className="choices">
              {choices.map((choice, index) => (
                <button
                  key={index}
                  className={index === 0 && expects === "affirmation" ? "main" : undefined}
                  disabled={isBusy}
                  onClick={() => selectChoice(choice)}
                >
                  {choice.label}
                </button>
              ))}
            </div>
          )}
        </div>
      </div>
      <Composer
        labels={labels}
        expects={expects}
        onPickPhoto={conversation.canSendPhotos ? () => fileInputRef.current?.click() : undefined}
        onSend={(text) => onAnswer({ content: { kind: "text", text }, label: text })}
      />
      <input
        ref={fileInputRef}
        type="file"
        accept="image/*"
        hidden
        onChange={(event) => sendPhoto(event.currentTarget)}
      />
      {signing && (
        <SignatureDialog
          {...signing}
          labels={labels}
          onSign={sendTappedAnswer}
          onClose={() => setSigning(null)}
        />
      )}
    </main>
  );
}
