import type { SignedContent } from "@tallyway/domain/conversation/messages";
import { LIMITS } from "@tallyway/domain/limits";
import type { JSX } from "preact";
import { useLayoutEffect, useRef, useState } from "preact/hooks";
import SignaturePad from "signature_pad";
import type { DriverView } from "../../src/links/views";
import FactList from "../shared/FactList";
import Icon from "../shared/Icon";
import { encodeCanvas } from "./capture";
import type { Answer } from "./Outbox";
import { useStoredState } from "./useStoredState";

const PIXEL_RATIO = 2;
const EMPTY_FIELDS = { name: "", remarks: "", isDriver: false };

type Props = {
  signedContent: SignedContent;
  details: string[];
  labels: DriverView["labels"];
  onSign: (answer: Answer) => void;
  onClose: () => void;
};

function createPad(canvas: HTMLCanvasElement): SignaturePad {
  // Fixed from here on, so that turning the phone neither distorts nor clears the strokes.
  canvas.style.width = `${canvas.offsetWidth}px`;
  canvas.width = canvas.offsetWidth * PIXEL_RATIO;
  canvas.height = canvas.offsetHeight * PIXEL_RATIO;
  canvas.getContext("2d")?.scale(PIXEL_RATIO, PIXEL_RATIO);
  return new SignaturePad(canvas, { backgroundColor: "white", minDistance: 2, throttle: 0 });
}

export default function SignatureDialog({
  signedContent,
  details,
  labels,
  onSign,
  onClose,
}: Props): JSX.Element {
  const { stop_id, qty_changes } = signedContent;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad | null>(null);
  const [fields, setFields] = useStoredState(`signer:${stop_id}`, EMPTY_FIELDS);
  const [pointCount, setPointCount] = useState(0);
  const [status, setStatus] = useState<"editing" | "incomplete" | "saving">("editing");
  const name = fields.name.trim();
  const isNameMissing = name.length < LIMITS.minSignerNameLength;
  const isSignatureMissing = pointCount < LIMITS.minSignaturePoints;

  useLayoutEffect(() => {
    dialogRef.current?.showModal();
    if (!canvasRef.current) return;
    const pad = createPad(canvasRef.current);
    pad.addEventListener("endStroke", () =>
      setPointCount(pad.toData().flatMap(({ points }) => points).length),
    );
    padRef.current = pad;
    return () => pad.off();
  }, []);

  function clearSignature(): void {
    padRef.current?.clear();
    setPointCount(0);
  }

  async function submitSignature(event: Event): Promise<void> {
    event.preventDefault();
    if (isNameMissing || isSignatureMissing || !canvasRef.current) {
      canvasRef.current?.scrollIntoView({ block: "center" });
      return setStatus("incomplete");
    }
    setStatus("saving");
    const signer = { signer_name: name, signer_role: fields.isDriver ? "driver" : "site" } as const;
    onSign({
      content: {
        kind: "signature",
        stop_id,
        qty_changes,
        ...signer,
        remarks: fields.remarks,
        point_count: pointCount,
      },
      label: `${labels.signature}: ${name}`,
      image: await encodeCanvas(canvasRef.current, "image/png"),
    });
    setFields(EMPTY_FIELDS);
  }

  return (
    <dialog ref={dialogRef} aria-label={labels.signature} onClose={onClose}>
      <form className="page" onSubmit={submitSignature}>
        <div className="row toolbar">
          <h2 className="grow">{labels.signature}</h2>
          <button type="button" className="square" aria-label={labels.close} onClick={onClose}>
            <Icon name="close" />
          </button>
        </div>
        <div className="scroll">
          {details.length > 0 && (
            <div className="card">
              <FactList facts={details} />
            </div>
          )}
          <label className="field">
            {labels.signerName}
            <input
              type="text"
              autoComplete="off"
              maxLength={LIMITS.maxSignerNameLength}
              value={fields.name}
              onInput={(event) => setFields({ ...fields, name: event.currentTarget.value })}
            />
          </label>
          {status === "incomplete" && isNameMissing && (
            <p className="error" role="alert">
              {labels.nameMissing}
            </p>
          )}
          <canvas ref={canvasRef} role="img" aria-label={labels.signature} />
          <div className="row signature-hint">
            {status === "incomplete" && isSignatureMissing ? (
              <p className="grow error" role="alert">
                {labels.signatureMissing}
              </p>
            ) : (
              <p className="grow small">{labels.signatureMissing}</p>
            )}
            <button type="button" onClick={clearSignature}>
              {labels.clear}
            </button>
          </div>
          <label className="field">
            {labels.remarks}
            <textarea
              maxLength={LIMITS.maxNoteLength}
              value={fields.remarks}
              onInput={(event) => setFields({ ...fields, remarks: event.currentTarget.value })}
            />
          </label>
          <label className="row checkbox">
            <input
              type="checkbox"
              checked={fields.isDriver}
              onChange={(event) => setFields({ ...fields, isDriver: event.currentTarget.checked })}
            />
            {labels.signedByDriver}
          </label>
        </div>
        <div className="toolbar">
          <button className="main" disabled={status === "saving"}>
            {labels.finish}
          </button>
        </div>
      </form>
    </dialog>
  );
}
