import type { CallHandler } from "../calls/defineCallHandler";

export const linkCalls: CallHandler[] = [];
