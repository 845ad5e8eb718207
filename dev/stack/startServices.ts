import type { StopService } from "./emulators";

/** Waits for all `startups`. When one fails, it stops the others and rethrows. */
export async function startServices(startups: Promise<StopService>[]): Promise<StopService> {
  const results = await Promise.allSettled(startups);
  const stopServices = async (): Promise<void> => {
    await Promise.all(results.flatMap((result) => (result.status === "fulfilled" ? result.value() : [])));
  };
  const failure = results.find((result) => result.status === "rejected");
  if (!failure) return stopServices;
  await stopServices();
  throw failure.reason;
}
