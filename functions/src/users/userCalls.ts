import type { CallHandler } from "../calls/defineCallHandler";

export const userCalls: CallHandler[] = [];
