/**
 * The entry of the one web chunk that holds everything an account needs, Firestore and zod included.
 *
 * Expo loads every module that two `import()` targets share before the first screen. Code that is part of the
 * sign-in bundle therefore imports only this module dynamically, and any other `import()` target must be a
 * leaf, such as a library, that shares no large module with it.
 */
import { addResources } from "./i18n/i18n";
import englishResources from "./i18n/locales/en/resources";

addResources("en", englishResources);

export { getFirestore } from "./services/firebase/firestoreSdk";
export { ACCOUNT_SCREENS } from "./navigation/accountScreens";
export { default as TabNavigator } from "./navigation/TabNavigator";
export { watchSession } from "./services/auth/watchSession";
export { clearCachedData, eraseUserData } from "./services/sync/localData";
export { startUserServices } from "./startUserServices";
export { default as UserServicesHost } from "./UserServicesHost";
