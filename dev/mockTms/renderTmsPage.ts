import { html } from "hono/html";

export interface ReceivedMessage {
  reference: string;
  sequence_number: number;
  type: string;
}

export function renderTmsPage(
  messages: readonly ReceivedMessage[],
  sentReference: string | undefined,
): ReturnType<typeof html> {
  const rows = messages.map(
    (message) =>
      html`<tr>
        <td>${message.reference}</td>
        <td>${message.sequence_number}</td>
        <td><b>${message.type}</b></td>
        <td><code>${JSON.stringify(message)}</code></td>
      </tr>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta http-equiv="refresh" content="3" />
      <title>Mock TMS</title>
      <style>
        body {
          font: 15px system-ui;
          margin: 2rem;
          color: #1f2933;
        }
        table {
          border-collapse: collapse;
          width: 100%;
        }
        th,
        td {
          border-bottom: 1px solid #e2e8f0;
          padding: 0.5rem;
          text-align: left;
          vertical-align: top;
          white-space: nowrap;
        }
        code {
          white-space: normal;
          overflow-wrap: anywhere;
          font-size: 12px;
        }
        button {
          font: inherit;
          padding: 0.6rem 1rem;
        }
      </style>
      <h1>Mock TMS</h1>
      <form method="post" action="/orders">
        <button>Send a transport request</button>
        ${sentReference && html`<span>Sent ${sentReference}.</span>`}
      </form>
      <h2>Received messages (${messages.length})</h2>
      <table>
        <tr>
          <th>Reference</th>
          <th>Sequence</th>
          <th>Type</th>
          <th>Body</th>
        </tr>
        ${rows}
      </table>
    </html>`;
}
