import { getErrorCode } from "../firebase/serverError";
import { Backoff, MIN_BACKOFF_MS } from "./Backoff";
import { selectMediaTask } from "./mediaTasks";
import { selectLatestPositionTask, selectPingTask } from "./pingTasks";
import type { QueueItem, SendError } from "./queueItem";
import { selectDecisionTask, selectFilingTask } from "./receiptTasks";
import { selectCommitTask } from "./reportTasks";
import type { SendContext, SendTask } from "./sendTask";

/** In order of priority, so that a photo on a weak signal never delays a status. */
const TASK_SELECTORS = [
  selectCommitTask,
  selectLatestPositionTask,
  selectFilingTask,
  selectMediaTask,
  selectPingTask,
];

const MAX_CONSECUTIVE_CONFLICTS = 3;
/** A flush restarts an older task, whose timeout cannot fire while the app is in the background. */
const MAX_TASK_AGE_MS = 5 * 60_000;

const SEND_ERROR_BY_CODE: Record<string, SendError> = {
  unavailable: "unreachable",
  "auth/network-request-failed": "unreachable",
  "deadline-exceeded": "timeout",
  "permission-denied": "denied",
  "not-found": "denied",
};

export interface SenderStatus {
  /** Report ids of the items that the request in flight carries. */
  sendingIds: ReadonlySet<string>;
  /** The server does not accept the session. Attempts are not counted until it does. */
  isPaused: boolean;
}

interface ActiveTask {
  task: SendTask;
  controller: AbortController;
  startTime: number;
}

interface SenderOptions extends SendContext {
  checkIsOnline: () => Promise<boolean>;
  onChange: () => void;
}

/** Sends the queue of one user, one request at a time. */
export class Sender {
  private readonly backoff: Backoff;
  private readonly dueDecisionIds = new Set<string>();
  private activeTask: ActiveTask | null = null;
  private activeFlush: Promise<void> | null = null;
  private cancelPollTimer: (() => void) | null = null;
  private isFlushRequested = false;
  private isPaused = false;
  private isStopped = false;
  private conflictCount = 0;

  constructor(private readonly options: SenderOptions) {
    this.backoff = new Backoff(options.clock, () => void this.flushQueue());
  }

  getStatus(): SenderStatus {
    const items = this.activeTask?.task.items ?? [];
    return { sendingIds: new Set(items.map(({ report }) => report.id)), isPaused: this.isPaused };
  }

  /** Resolves when nothing is due any more; it never rejects. New work skips the delay of its `backoffKey`. */
  flushQueue(backoffKey?: string): Promise<void> {
    if (backoffKey) this.backoff.skipDelay(backoffKey);
    if (this.activeTask && this.shouldAbort(this.activeTask)) this.activeTask.controller.abort();
    this.isFlushRequested = true;
    return (this.activeFlush ??= this.runFlushes());
  }

  /** Skips every delay. `restartsRequest` also abandons the request in flight, whose connection may be dead. */
  retryNow({ restartsRequest = false } = {}): Promise<void> {
    this.backoff.skipAllDelays();
    this.markDecisionsDue(["stored", "filed"]);
    if (restartsRequest) this.activeTask?.controller.abort();
    return this.flushQueue();
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.skipAllDelays();
    this.cancelPollTimer?.();
    this.activeTask?.controller.abort();
  }

  private shouldAbort({ task, startTime }: ActiveTask): boolean {
    if (this.options.clock.getTime() - startTime > MAX_TASK_AGE_MS) return true;
    return !task.isUrgent && this.selectTask()?.isUrgent === true;
  }

  private selectTask(): SendTask | null {
    for (const selectTask of TASK_SELECTORS) {
      const task = selectTask(this.options, (key) => this.backoff.isDue(key));
      if (task) return task;
    }
    return null;
  }

  private async runFlushes(): Promise<void> {
    do {
      this.isFlushRequested = false;
      await this.runDueTasks();
    } while (this.isFlushRequested);
    this.activeFlush = null;
    this.schedulePoll();
  }

  private async runDueTasks(): Promise<void> {
    while ((await this.options.checkIsOnline()) && !this.isStopped) {
      const task = this.selectTask() ?? selectDecisionTask(this.options, this.dueDecisionIds);
      if (!task) return;
      await this.runTask(task);
      if (this.isPaused) return;
    }
  }

  private async runTask(task: SendTask): Promise<void> {
    const controller = new AbortController();
    this.activeTask = { task, controller, startTime: this.options.clock.getTime() };
    try {
      const result = task.run({ ...this.options, signal: controller.signal });
      this.options.onChange();
      await result;
      for (const key of task.backoffKeys) this.backoff.recordSuccess(key);
      this.isPaused = false;
      this.conflictCount = 0;
    } catch (error) {
      if (!controller.signal.aborted) await this.handleFailure(task, getErrorCode(error));
    }
    this.activeTask = null;
    this.options.onChange();
  }

  private async handleFailure(task: SendTask, errorCode: string): Promise<void> {
    this.isPaused = errorCode === "unauthenticated";
    if (this.isPaused) return;
    if (errorCode === "aborted" && ++this.conflictCount <= MAX_CONSECUTIVE_CONFLICTS) return;
    for (const key of task.backoffKeys) this.backoff.recordFailure(key);
    await this.options.queue.updateItems(task.items, (item) => ({
      attempt_count: item.attempt_count + 1,
      last_error: SEND_ERROR_BY_CODE[errorCode] ?? "server_error",
    }));
  }

  private markDecisionsDue(stages: readonly QueueItem["stage"][]): void {
    for (const { stage, report } of this.options.queue.listItems()) {
      if (stages.includes(stage)) this.dueDecisionIds.add(report.id);
    }
  }

  /** Covers what no event announces: a missed network change, a renewed session, a decision without a listener. */
  schedulePoll(): void {
    if (this.isStopped || this.cancelPollTimer) return;
    const isAwaitingDecision = this.options.queue.listItems().some(({ stage }) => stage === "stored");
    if (!isAwaitingDecision && !this.selectTask()) return;
    this.cancelPollTimer = this.options.clock.startTimer(() => {
      this.cancelPollTimer = null;
      this.markDecisionsDue(["stored"]);
      void this.flushQueue();
    }, MIN_BACKOFF_MS);
  }
}
