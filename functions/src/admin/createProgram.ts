import { idSchema } from "@tallyway/domain/model/common";
import { FEATURES, featureSchema, type Feature } from "@tallyway/domain/model/companies";
import { Command, InvalidArgumentError } from "commander";
import type { Query } from "firebase-admin/firestore";
import * as z from "zod";
import type { GetContext } from "../context";
import { getCollection } from "../store/collections";
import { changeUserStatus } from "../users/changeUserStatus";
import { getAccessCode } from "../users/registrationCodes";
import { issueApiKey, listApiKeys, revokeApiKey } from "./apiKeys";
import { createCarrier, createPrincipal, linkCompanies, setLicensedFeatures } from "./companies";

const FEATURES_HELP = `"all", or a comma-separated list of ${FEATURES.join(", ")}`;

type PrintResult = (result: unknown) => void;

function parseFeatures(text: string): Feature[] {
  const result = z
    .array(featureSchema)
    .safeParse(text === "all" ? FEATURES : text.split(/[,\s]+/).filter(Boolean));
  if (!result.success) throw new InvalidArgumentError(`Expected ${FEATURES_HELP}.`);
  return [...new Set(result.data)];
}

async function readDocuments<Item>(query: Query<Item>): Promise<Item[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

function addCompanyCommands(program: Command, getContext: GetContext, printResult: PrintResult): void {
  program
    .command("create-principal <name>")
    .description("create a principal and its access code for stakeholders")
    .requiredOption("--time-zone <zone>", "IANA time zone of order times without an offset")
    .requiredOption("--features <features>", FEATURES_HELP, parseFeatures)
    .option("--id <id>", "id to use instead of a random one")
    .action(async (name: string, options: { timeZone: string; features: Feature[]; id?: string }) => {
      const fields = {
        id: options.id,
        name,
        time_zone: options.timeZone,
        licensed_features: options.features,
      };
      const principal = await createPrincipal(getContext(), fields);
      printResult({ ...principal, access_code: await getAccessCode(getContext(), principal.id) });
    });
  program
    .command("create-carrier <name>")
    .description("create a carrier and its invite code")
    .option("--id <id>", "id to use instead of a random one")
    .action((name: string, { id }: { id?: string }) =>
      createCarrier(getContext(), { id, name }).then(printResult),
    );
  program
    .command("link-companies <principal-id> <carrier-id>")
    .description("let a principal send orders to a carrier")
    .action((principalId: string, carrierId: string) =>
      linkCompanies(getContext(), principalId, carrierId).then(printResult),
    );
  program
    .command("set-features <principal-id>")
    .argument("<features>", FEATURES_HELP, parseFeatures)
    .description("replace a principal's licensed features")
    .action((principalId: string, features: Feature[]) =>
      setLicensedFeatures(getContext(), principalId, features).then(printResult),
    );
  for (const name of ["principals", "carriers"] as const) {
    program
      .command(`list-${name}`)
      .description(`list all ${name}`)
      .action(() => readDocuments(getCollection(getContext(), name)).then(printResult));
  }
}

function addKeyCommands(program: Command, getContext: GetContext, printResult: PrintResult): void {
  program
    .command("issue-key <principal-id>")
    .description("issue an API key, which is shown only once")
    .option("--label <label>", "the system that will use the key")
    .action((principalId: string, options: { label?: string }) =>
      issueApiKey(getContext(), principalId, options).then(printResult),
    );
  program
    .command("list-keys <principal-id>")
    .description("list the ids and labels of a principal's API keys")
    .action((principalId: string) => listApiKeys(getContext(), principalId).then(printResult));
  program
    .command("revoke-key <key-id>")
    .description("revoke an API key")
    .action((keyId: string) => revokeApiKey(getContext(), keyId).then(printResult));
}

function addUserCommands(program: Command, getContext: GetContext, printResult: PrintResult): void {
  const setStatus = async (user: string, status: "active" | "blocked"): Promise<void> => {
    const userId = user.includes("@")
      ? (await getContext().auth.getUserByEmail(user)).uid
      : idSchema.parse(user);
    printResult(await changeUserStatus(getContext(), userId, status));
  };
  program
    .command("list-pending-users")
    .description("list the users who wait for approval")
    .action(() =>
      readDocuments(getCollection(getContext(), "users").where("status", "==", "pending")).then(printResult),
    );
  program
    .command("approve-user <email-or-id>")
    .description("activate a registered user")
    .action((user: string) => setStatus(user, "active"));
  program
    .command("block-user <email-or-id>")
    .description("block a user")
    .action((user: string) => setStatus(user, "blocked"));
}

export function createProgram(getContext: GetContext, printResult: PrintResult): Command {
  const program = new Command("npm run admin --").description(
    "Operator commands for the Firebase project in GOOGLE_CLOUD_PROJECT. Each prints JSON.",
  );
  for (const addCommands of [addCompanyCommands, addKeyCommands, addUserCommands])
    addCommands(program, getContext, printResult);
  return program;
}
