import type { Stop } from "@tallyway/domain/model/stops";
import { getCoordinates } from "@tallyway/domain/positions/coordinates";

/** Returns the link that opens the platform's navigation app, or null when the stop has no destination. */
export function buildNavigationUrl(
  stop: Pick<Stop, "address" | "lat" | "lng">,
  platform: string,
): string | null {
  const coordinates = getCoordinates(stop);
  const destination = encodeURIComponent(
    coordinates ? `${coordinates.lat},${coordinates.lng}` : stop.address,
  );
  if (destination === "") return null;
  if (platform === "ios") return `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
  // A geo link lets the driver choose any installed app, such as a truck navigator.
  if (platform === "android") return `geo:0,0?q=${destination}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Returns the link that dials the first number in `phone`, without its "(0)" trunk prefix or extension. */
export function buildCallUrl(phone: string | null): string | null {
  const number = /\+?\d[\d\s()./-]*/.exec(phone ?? "")?.[0];
  if (!number) return null;
  const isInternational = /^(\+|00)/.test(number);
  return `tel:${(isInternational ? number.replace("(0)", "") : number).replace(/[^+\d]/g, "")}`;
}
