import {
  acceptFailedReportCallable,
  createFailedReportCallable,
  dismissFailedReportCallable,
  reopenStopCallable,
} from "@tallyway/domain/callables/reports";
import { createRefusalError, requireCarrierDispatcher } from "../calls/authorization";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import { changeTransport } from "../transports/changeTransport";
import { acceptFailedReport, dismissFailedReport } from "./acceptFailedReport";
import { createFailedReport } from "./createFailedReport";
import { submitReport } from "./submitReport";

export const reportCalls: CallHandler[] = [
  defineCallHandler(createFailedReportCallable, async (context, user, { report, scan }) => ({
    failure_reason: await createFailedReport(context, user, report, scan ?? null),
  })),
  defineCallHandler(acceptFailedReportCallable, (context, user, input) =>
    acceptFailedReport(context, user, input.failed_report_id),
  ),
  defineCallHandler(dismissFailedReportCallable, (context, user, input) =>
    dismissFailedReport(context, user, input.failed_report_id),
  ),
  defineCallHandler(reopenStopCallable, (context, user, { transport_id, stop_id, reason }) =>
    changeTransport(context, transport_id, async (change) => {
      requireCarrierDispatcher(user, change.state.transport.carrier_id);
      const result = await submitReport(
        change,
        { kind: "event", type: "stop_reopened", stop_id, note: reason },
        { id: user.id, name: user.display_name, channel: "dispatcher" },
      );
      if (!result.ok) throw createRefusalError(result.reason);
    }),
  ),
];
