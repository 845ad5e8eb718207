import type { JSX } from "preact";
import { useEffect, useMemo } from "preact/hooks";
import type { DriverView } from "../../src/links/views";
import type { OutboxEntry } from "./Outbox";

type Props = { entry: OutboxEntry; labels: DriverView["labels"]; onRemove: (id: string) => void };

export default function RefusedAnswer({ entry, labels, onRemove }: Props): JSX.Element {
  const { id, label, image, content, createdAtMs } = entry;
  const imageUrl = useMemo(
    () => image && URL.createObjectURL(new Blob([image.bytes], { type: image.type })),
    [image],
  );
  useEffect(() => () => imageUrl && URL.revokeObjectURL(imageUrl), [imageUrl]);

  return (
    <section className="card refused" role="alert">
      <p className="error">{labels.refused}</p>
      <p>{label}</p>
      {content.kind === "signature" && content.remarks && <p>{content.remarks}</p>}
      <p className="small">
        {new Date(createdAtMs).toLocaleString([], { dateStyle: "medium", timeStyle: "short" })}
      </p>
      {imageUrl && <img src={imageUrl} alt={label} />}
      <div className="choices">
        {imageUrl && (
          <a className="button" href={imageUrl} download={`tallyway-${content.kind}`}>
            {labels.save}
          </a>
        )}
        <button onClick={() => confirm(labels.confirmRemove) && onRemove(id)}>{labels.remove}</button>
      </div>
    </section>
  );
}
