import auth from "./locales/en/auth.json";
import common from "./locales/en/common.json";

/** The English texts of the sign-in bundle. `accountModules` adds the other namespaces. */
export const initialResources = { auth, common };
