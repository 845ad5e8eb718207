import { getErrorCode } from "../firebase/serverError";
import { Backoff, MIN_BACKOFF_MS } from "./Backoff";
import { MAX_FAST_COMMIT_MS } from "./CommitWindow";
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
const MIN_BACKLOG_REPORT_COUNT = 20;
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
  /** Report ids of the items that the requests in flight carry. */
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

/** Sends the queue of one user. */
export class Sender {
  private readonly backoff: Backoff;
  private readonly dueDecisionIds = new Set<string>();
  private readonly activeTasks = new Set<ActiveTask>();
  private readonly conflictCounts = new Map<string, number>();
  private resumeLoop: (() => void) | null = null;
  private activeFlush: Promise<void> | null = null;
  private cancelPollTimer: (() => void) | null = null;
  private isFlushRequested = false;
  private isPaused = false;
  private isStopped = false;
  /** True from the first commit of a long queue until no commit is in flight or due. */
  isSendingBacklog = false;

  constructor(private readonly options: SenderOptions) {
    this.backoff = new Backoff(options.clock, () => void this.flushQueue());
  }

  getStatus(): SenderStatus {
    const items = [...this.activeTasks].flatMap(({ task }) => task.items);
    return { sendingIds: new Set(items.map(({ report }) => report.id)), isPaused: this.isPaused };
  }

  /** Resolves when nothing is due any more; it never rejects. New work skips the delay of its `backoffKey`. */
  flushQueue(backoffKey?: string): Promise<void> {
    if (backoffKey) this.backoff.skipDelay(backoffKey);
    this.abortTasks(({ startTime }) => this.options.clock.getTime() - startTime > MAX_TASK_AGE_MS);
    this.isFlushRequested = true;
    this.resumeLoop?.();
    return (this.activeFlush ??= this.runFlushes());
  }

  /** Skips every delay. `restartsRequest` also abandons the requests in flight, whose connection may be dead. */
  retryNow({ restartsRequest = false } = {}): Promise<void> {
    this.backoff.skipAllDelays();
    this.markDecisionsDue(["stored", "filed"]);
    if (restartsRequest) this.abortTasks();
    return this.flushQueue();
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.skipAllDelays();
    this.cancelPollTimer?.();
    this.abortTasks();
  }

  private abortTasks(shouldAbort: (activeTask: ActiveTask) => boolean = () => true): void {
    for (const activeTask of this.activeTasks) {
      if (shouldAbort(activeTask)) activeTask.controller.abort();
    }
  }

  private selectTask(): SendTask | null {
    const activeKeys = [...this.activeTasks].flatMap(({ task }) => task.backoffKeys);
    for (const selectTask of this.activeTasks.size > 0 ? [selectCommitTask] : TASK_SELECTORS) {
      const task = selectTask(this.options, (key) => this.backoff.isDue(key) && !activeKeys.includes(key));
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
    let canStartTasks = true;
    for (;;) {
      if (canStartTasks && (await this.options.checkIsOnline()) && !this.isStopped) this.startDueTasks();
      if (![...this.activeTasks].some(({ task }) => task.isUrgent)) this.endBacklog();
      if (this.activeTasks.size === 0) return;
      await new Promise<void>((resolve) => (this.resumeLoop = resolve));
      canStartTasks = !this.isPaused || this.isFlushRequested;
      this.isFlushRequested = false;
    }
  }

  private startDueTasks(): void {
    for (let task = this.selectTask(); task; task = this.selectTask()) void this.runTask(task);
    const decisionTask = this.activeTasks.size === 0 && selectDecisionTask(this.options, this.dueDecisionIds);
    if (decisionTask) void this.runTask(decisionTask);
  }

  private endBacklog(): void {
    // The next backlog may meet a weaker signal.
    this.options.commitWindow.resetLimit();
    if (!this.isSendingBacklog) return;
    this.isSendingBacklog = false;
    this.options.onChange();
  }

  private async runTask(task: SendTask): Promise<void> {
    const { clock, queue } = this.options;
    const controller = new AbortController();
    const activeTask = { task, controller, startTime: clock.getTime() };
    this.activeTasks.add(activeTask);
    if (task.isUrgent)
      this.isSendingBacklog ||= queue.getIndex().unsentItems.length >= MIN_BACKLOG_REPORT_COUNT;
    try {
      const result = task.sendRequests({
        ...this.options,
        signal: controller.signal,
        resumeSender: () => this.resumeLoop?.(),
      });
      this.options.onChange();
      await result;
      for (const key of task.backoffKeys) this.backoff.recordSuccess(key);
      this.isPaused = false;
      this.conflictCounts.delete(task.backoffKeys.join());
    } catch (error) {
      if (!controller.signal.aborted) await this.handleFailure(task, getErrorCode(error));
      // The attempt halves the next batch; otherwise frequent restarts would repeat the same upload forever.
      else if (
        task.isUrgent &&
        !this.isStopped &&
        clock.getTime() - activeTask.startTime > MAX_FAST_COMMIT_MS
      )
        await this.recordAttempt(task, "timeout");
    }
    this.activeTasks.delete(activeTask);
    this.resumeLoop?.();
    this.options.onChange();
  }

  /** Returns the number of conflicts since the last success. */
  private recordConflict({ backoffKeys }: SendTask): number {
    const conflictCount = (this.conflictCounts.get(backoffKeys.join()) ?? 0) + 1;
    this.conflictCounts.set(backoffKeys.join(), conflictCount);
    return conflictCount;
  }

  private async handleFailure(task: SendTask, errorCode: string): Promise<void> {
    this.isPaused = errorCode === "unauthenticated";
    if (this.isPaused) return;
    if (errorCode === "aborted" && this.recordConflict(task) <= MAX_CONSECUTIVE_CONFLICTS) return;
    for (const key of task.backoffKeys) this.backoff.recordFailure(key);
    await this.recordAttempt(task, SEND_ERROR_BY_CODE[errorCode] ?? "server_error");
  }

  private recordAttempt({ items }: SendTask, error: SendError): Promise<void> {
    return this.options.queue.updateItems(items, (item) => ({
      attempt_count: item.attempt_count + 1,
      last_error: error,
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
