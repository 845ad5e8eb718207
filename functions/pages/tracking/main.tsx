import "../shared/base.css";
import "./tracking.css";
import { render } from "preact";
import type { TrackingView } from "../../src/links/views";
import { ViewSource } from "../shared/ViewSource";
import TrackingPage from "./TrackingPage";

const POLL_INTERVAL_MS = 20_000;

const source = new ViewSource<TrackingView>();
const root = document.body.appendChild(document.createElement("div"));

function renderPage(): void {
  render(
    <TrackingPage {...source.state} onLanguageChange={(language) => source.setLanguage(language)} />,
    root,
  );
}

source.onChange = renderPage;
source.startPolling(POLL_INTERVAL_MS);
renderPage();
