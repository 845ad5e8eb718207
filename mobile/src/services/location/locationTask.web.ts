/** Browsers deliver positions only to an open page, so the web build has no task to define. */
export function registerLocationTask(): void {}
