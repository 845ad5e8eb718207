import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp";
import { createGeoDependencies } from "./src/features/map/createGeoDependencies";
import { readSettings } from "./src/readSettings";
import { createFirebaseConnection } from "./src/services/firebase/firebaseConnection";

const { firebase, webAppUrl } = readSettings();

registerRootComponent(
  createApp({ firebase: createFirebaseConnection(firebase), geo: createGeoDependencies(), webAppUrl }),
);
