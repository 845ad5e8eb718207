// A browser runs no periodic task for a closed page. The queue is sent while a tab is open.

export function registerFlushTask(): void {}

export async function scheduleFlushTask(): Promise<void> {}
