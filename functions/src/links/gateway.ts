import { isCaptureAction, listNumberedChoices } from "@tallyway/domain/conversation/choices";
import { createText } from "@tallyway/domain/conversation/texts";
import type { Language } from "@tallyway/domain/model/languages";
import type { ServerContext } from "../context";
import { Problem } from "../integration/problems";
import { consumeMessageLimit } from "./linkRequests";
import { buildLinkUrl, findLinkAccess, isLinkValid } from "./linkStore";
import { processMessage, type Receipt } from "./processMessage";
import { createTranslator, LOCALES } from "./translations";

interface GatewayMessage {
  message_id: string;
  link_token: string;
  text: string;
  language: Language;
}

function renderReply({ replies, prompt }: Receipt, language: Language, url: string): string {
  const translate = createTranslator(language);
  if (!prompt) throw new Error("The receipt of a gateway message has no prompt");
  const needsPage = prompt.choices.some(({ action }) => isCaptureAction(action));
  return [
    ...[...replies, prompt.question, ...prompt.details].map(translate),
    ...(needsPage ? [translate(createText("notice.useLink", { url }))] : []),
    ...listNumberedChoices(prompt).map(({ label }, index) => `${index + 1}. ${translate(label)}`),
  ].join("\n");
}

/** The API key identifies the gateway, but only `link_token` entitles it to report as the driver. */
export async function answerGatewayMessage(
  context: ServerContext,
  principalId: string,
  { message_id: id, link_token: token, text, language }: GatewayMessage,
): Promise<string> {
  const { frame, driverPage } = LOCALES[language];
  const invalidLinkProblem = new Problem(410, "link_token is not a valid driver link of this principal", {
    extensions: { text: `${frame.expired}\n${driverPage.expiredHint}` },
  });
  const access = await findLinkAccess(context, "driver", token);
  if (access?.transport.principal_id !== principalId || !isLinkValid(access, context.getNow()))
    throw invalidLinkProblem;
  const usage = await consumeMessageLimit(context, access.link);
  if (!usage.isAllowed) {
    const headers = { "retry-after": String(usage.retryAfterSeconds) };
    throw new Problem(429, "This link_token has reached its hourly message limit", { headers });
  }

  const message = { kind: "text", text, sent_at: context.getNow() } as const;
  const receipt = await processMessage(context, access.link, { id, channel: "gateway", language, message });
  if (!receipt) throw invalidLinkProblem;
  return renderReply(receipt, language, buildLinkUrl(context, "driver", token));
}
