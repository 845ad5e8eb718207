import { processUploadedAttachment } from "@tallyway/functions/reports/processUploadedAttachment";
import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { processPendingReports } from "@tallyway/functions/transports/changeTransport";
import { deliverMessages } from "@tallyway/functions/webhooks/deliverMessages";
import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { sweepWebhooks } from "@tallyway/functions/webhooks/sweepWebhooks";
import { REPORT_PARTS } from "./memoryBackend";

/** Longer than any lease, backoff or sweep interval of a delivery. */
const SWEEP_CLOCK_STEP_MS = 3_600_000;

function runTrigger(context, collectionName, document) {
  if (collectionName === "attachments") return processUploadedAttachment(context, document);
  if (collectionName === "webhookMessages") return dispatchMessages(context, document.transport_id);
  return processPendingReports(context, document.transport_id);
}

/** Simulates Cloud Functions and the principal's system, whose requests collect in `tmsMessages`. */
export class TriggerRunner {
  tmsMessages = [];
  tmsFailureRate = 0;
  seenVersions = new Set();
  invocations = [];
  clockOffsetMs = 0;

  constructor(world) {
    this.world = world;
    this.context = {
      ...world.handlerServer.context,
      getNow: () => new Date(Date.now() + this.clockOffsetMs).toISOString(),
    };
    this.client = {
      protocols: [],
      postMessage: async (_url, _headers, body) => {
        if (world.random.getFraction() < this.tmsFailureRate) return 503;
        this.tmsMessages.push(JSON.parse(body));
        return 200;
      },
    };
  }

  /** Starts the due triggers and tasks together and shuffled. Each runs once, twice or never. */
  async startTriggers() {
    const { random, server, tasks } = this.world;
    const jobs = tasks.splice(0).map((task) => () => deliverMessages(this.context, this.client, task.data));
    for (const name of [...REPORT_PARTS, "webhookMessages"]) {
      for (const document of await server.listDocuments(name)) {
        const version = [
          name,
          document.id,
          document.transport_id,
          document.sequence_number,
          document.upload_state,
        ].join();
        if (document.upload_state !== "pending" && !this.seenVersions.has(version))
          jobs.push(() => runTrigger(this.context, name, document));
        this.seenVersions.add(version);
      }
    }
    const invocations = jobs.flatMap((job) => Array(random.pickItem([0, 1, 1, 2])).fill(job));
    this.invocations.push(Promise.allSettled(random.shuffleItems(invocations).map((runJob) => runJob())));
  }

  /** Leaves all remaining work to the scheduled sweep, as if every outstanding trigger were lost. */
  async sweepReports() {
    await Promise.all(this.invocations.splice(0));
    await sweepReports(this.context);
  }

  async sweepWebhooks() {
    this.world.tasks.length = 0;
    this.clockOffsetMs += SWEEP_CLOCK_STEP_MS;
    await sweepWebhooks(this.context);
    while (this.world.tasks.length > 0)
      await deliverMessages(this.context, this.client, this.world.tasks.shift().data);
  }
}
