export function getElapsedSeconds(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / 1000;
}

export function addSeconds(timestamp: string, seconds: number): string {
  return new Date(Date.parse(timestamp) + Math.round(seconds) * 1000).toISOString();
}

export function getLaterTime(timestamp: string, other: string | null): string {
  return other !== null && other > timestamp ? other : timestamp;
}
