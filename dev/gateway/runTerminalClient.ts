import { randomUUID } from "node:crypto";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { getFunctionsBaseUrl, getPorts, LOOPBACK_HOST } from "../ports";
import accounts from "../seed/accounts.json" with { type: "json" };

// Simulates an SMS gateway against `npm run dev`. Usage: npm run gateway -- [driver link] [--language de]

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { language: { type: "string", default: "en" } },
});
const [link = accounts.driver_link_token] = positionals;
const linkToken = link.replace(/\?.*/, "").split("/").at(-1);
const baseUrl = getFunctionsBaseUrl(LOOPBACK_HOST, getPorts(Number(process.env.TALLYWAY_PORT_OFFSET ?? 0)));

async function sendText(text: string): Promise<string> {
  const response = await fetch(`${baseUrl}/api/v1/conversations/messages`, {
    method: "POST",
    headers: { authorization: `Bearer ${accounts.api_key}`, "content-type": "application/json" },
    body: JSON.stringify({
      message_id: randomUUID(),
      link_token: linkToken,
      text,
      language: values.language,
    }),
  }).catch(() => null);
  if (!response) return `${baseUrl} does not answer. Start it with npm run dev.`;
  const body: { text?: string } = await response.json();
  return body.text ?? JSON.stringify(body, null, 2);
}

console.log(await sendText(""));
const terminal = createInterface({ input: process.stdin, output: process.stdout });
terminal.prompt();
for await (const line of terminal) {
  console.log(`\n${await sendText(line)}`);
  process.stdout.write(terminal.getPrompt());
}
