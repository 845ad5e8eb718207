import { registerUserCallable } from "@tallyway/domain/callables/users";
import * as z from "zod";
import { getActiveLanguage } from "../../i18n/i18n";
import { createAccount } from "../../services/auth/authActions";
import { getDeviceId } from "../../services/auth/deviceId";
import { callServer } from "../../services/firebase/callServer";

export const MIN_PASSWORD_LENGTH = 8;

/** For a user whose account exists without a profile; the credentials are ignored. */
export const resumedRegistrationSchema = registerUserCallable.inputSchema
  .pick({ display_name: true, role: true, code: true })
  .extend({ email: z.string(), password: z.string() });

export const registrationSchema = resumedRegistrationSchema.extend({
  email: z.string().trim().check(z.email()),
  password: z.string().min(MIN_PASSWORD_LENGTH),
});

/** Creates the account unless `hasAccount`, then the pending profile. */
export async function submitRegistration(
  { email, password, ...profile }: z.infer<typeof registrationSchema>,
  hasAccount: boolean,
): Promise<void> {
  if (!hasAccount) await createAccount(email, password);
  await callServer(registerUserCallable, {
    ...profile,
    language: getActiveLanguage(),
    device_id: await getDeviceId(),
  });
}
