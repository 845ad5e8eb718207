import type { CallHandler } from "../calls/defineCallHandler";

export const chatCalls: CallHandler[] = [];
