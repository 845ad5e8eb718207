import { createApp } from "@tallyway/mobile/src/createApp";
import { registerRootComponent } from "expo";
import { createDevGeoDependencies } from "./createDevGeoDependencies";
import { createEmulatorConnection } from "./createEmulatorConnection";
import { getDevAddress } from "./devAddress";
import TestLoginPicker from "./TestLoginPicker";

const { host, ports } = getDevAddress();

registerRootComponent(
  createApp({
    firebase: createEmulatorConnection(),
    geo: createDevGeoDependencies(),
    webAppUrl: `http://${host}:${ports.web}`,
    SignInAccessory: TestLoginPicker,
  }),
);
