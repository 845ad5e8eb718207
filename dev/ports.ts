export const PROJECT_ID = "demo-tallyway";
export const REGION = "europe-west1";
export const LOOPBACK_HOST = "127.0.0.1";

export type Ports = Record<
  | "auth"
  | "firestore"
  | "firestoreSocket"
  | "functions"
  | "tasks"
  | "eventarc"
  | "hub"
  | "logging"
  | "web"
  | "tms",
  number
>;

/** With `offset` 0 these are the emulators' and Metro's default ports. */
export function getPorts(offset: number): Ports {
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreSocket: 9150 + offset,
    functions: 5001 + offset,
    tasks: 9499 + offset,
    eventarc: 9299 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    web: 8081 + offset,
    tms: 8082 + offset,
  };
}

export function getFunctionsBaseUrl(host: string, ports: Ports): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;
}
