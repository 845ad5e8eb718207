import type { JSX } from "preact";
import type { Status, TrackedStop, Tracking, TrackingView } from "../../src/links/views";
import ExpiredNotice from "../shared/ExpiredNotice";
import FactList from "../shared/FactList";
import PageHeader from "../shared/PageHeader";
import { getLinkUrl, type ViewState } from "../shared/ViewSource";

type Labels = TrackingView["labels"];

function Badge({ label, tone }: Status): JSX.Element {
  return <span className={`badge ${tone}`}>{label}</span>;
}

function Summary({ tracking, labels }: { tracking: Tracking; labels: Labels }): JSX.Element {
  const { headline, progress, estimate } = tracking;
  return (
    <section className="card" aria-live="polite">
      <h2 className="headline">{headline}</h2>
      <progress aria-label={labels.progress} value={progress.value} max={progress.max} />
      {progress.label && <p className="small">{progress.label}</p>}
      {estimate && (
        <div className="section">
          <p className="label">{labels.estimate}</p>
          <div className="row wrap">
            <p className="arrival">{estimate.time}</p>
            {estimate.grade && <Badge {...estimate.grade} />}
          </div>
          {estimate.site && <p>{estimate.site}</p>}
          <p className="small">{estimate.basis}</p>
        </div>
      )}
    </section>
  );
}

function StopCard({ stop, labels }: { stop: TrackedStop; labels: Labels }): JSX.Element {
  const { kind, site, status, facts, proof } = stop;
  return (
    <li className={`card stop ${status.tone}`}>
      <div className="row wrap">
        <p className="label">{kind}</p>
        <Badge {...status} />
      </div>
      <h3>{site ?? kind}</h3>
      <FactList facts={facts} />
      {proof && (
        <div className="section">
          <h4 className="label">{proof.title}</h4>
          <FactList facts={proof.facts} />
          {proof.signaturePath && (
            <img src={getLinkUrl(proof.signaturePath)} alt={labels.signature} loading="lazy" />
          )}
        </div>
      )}
    </li>
  );
}

type Props = ViewState<TrackingView> & { onLanguageChange: (language: string) => void };

export default function TrackingPage({ view, isOffline, onLanguageChange }: Props): JSX.Element {
  const { content: tracking, labels } = view;
  return (
    <>
      <PageHeader view={view} subtitle={tracking?.sender} onLanguageChange={onLanguageChange} />
      <div role="status">{isOffline && <p className="banner warning">{labels.offline}</p>}</div>
      <main>
        {tracking ? (
          <>
            <Summary tracking={tracking} labels={labels} />
            <ol>
              {tracking.stops.map((stop, index) => (
                <StopCard key={index} stop={stop} labels={labels} />
              ))}
            </ol>
            <p className="small footnote">{labels.footnote}</p>
          </>
        ) : (
          <ExpiredNotice view={view} />
        )}
      </main>
    </>
  );
}
