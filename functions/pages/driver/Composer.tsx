import { LIMITS } from "@tallyway/domain/limits";
import type { JSX } from "preact";
import { useEffect, useRef } from "preact/hooks";
import type { ConversationView, DriverView } from "../../src/links/views";
import Icon from "../shared/Icon";
import { useStoredState } from "./useStoredState";

type Props = {
  labels: DriverView["labels"];
  expects: ConversationView["expects"];
  onPickPhoto: (() => void) | undefined;
  onSend: (text: string) => void;
};

export default function Composer({ labels, expects, onPickPhoto, onSend }: Props): JSX.Element {
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useStoredState("text", "");

  useEffect(() => {
    if (expects === "number" || expects === "text") inputRef.current?.focus();
  }, [expects]);

  function submitText(event: Event): void {
    event.preventDefault();
    setText("");
    if (text.trim()) onSend(text.trim());
  }

  return (
    <form className="row toolbar" onSubmit={submitText}>
      {onPickPhoto && (
        <button type="button" className="square" aria-label={labels.sendPhoto} onClick={onPickPhoto}>
          <Icon name="camera" />
        </button>
      )}
      <input
        ref={inputRef}
        type="text"
        className="grow"
        aria-label={labels.message}
        placeholder={labels.message}
        inputMode={expects === "number" ? "decimal" : "text"}
        enterKeyHint="send"
        autoComplete="off"
        maxLength={LIMITS.maxChatMessageLength}
        value={text}
        onInput={(event) => setText(event.currentTarget.value)}
      />
      <button className="square filled" aria-label={labels.send}>
        <Icon name="send" />
      </button>
    </form>
  );
}
