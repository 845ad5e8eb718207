import type { JSX } from "preact";
import type { View } from "../../src/links/views";
import Icon from "./Icon";

export default function ExpiredNotice({ view }: { view: View<{ expiredHint: string }> }): JSX.Element {
  return (
    <section className="card expired">
      <Icon name="clock" />
      <h2>{view.frameLabels.expired}</h2>
      <p>{view.labels.expiredHint}</p>
    </section>
  );
}
