import "../shared/base.css";
import "./driver.css";
import { render } from "preact";
import type { DriverView } from "../../src/links/views";
import { ViewSource } from "../shared/ViewSource";
import DriverPage from "./DriverPage";
import { Outbox } from "./Outbox";

const POLL_INTERVAL_MS = 10_000;

const source = new ViewSource<DriverView>();
const outbox = new Outbox(source);
const root = document.body.appendChild(document.createElement("div"));

function renderPage(): void {
  render(
    <DriverPage
      {...source.state}
      {...outbox.state}
      onAnswer={(answer) => void outbox.addAnswer(answer)}
      onRemove={(id) => void outbox.removeEntry(id)}
      onLanguageChange={(language) => source.setLanguage(language)}
    />,
    root,
  );
}

/** A response changes the view and then the outbox. Rendering in a later task shows both changes at once. */
function scheduleRender(): void {
  setTimeout(renderPage);
}

source.onChange = scheduleRender;
outbox.onChange = scheduleRender;
addEventListener("online", () => void outbox.sendEntries());
source.startPolling(POLL_INTERVAL_MS);
renderPage();
void outbox.restoreEntries();
