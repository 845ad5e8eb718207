import { createApp } from "@tallyway/mobile/src/createApp";
import { registerRootComponent } from "expo";
import { getPorts } from "../ports";
import { createDevGeoDependencies } from "./createDevGeoDependencies";
import { createEmulatorConnection } from "./createEmulatorConnection";
import TestLoginPicker from "./TestLoginPicker";

const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET));

registerRootComponent(
  createApp({
    firebase: createEmulatorConnection(),
    geo: createDevGeoDependencies(),
    webAppUrl: `http://${process.env.EXPO_PUBLIC_DEV_HOST}:${ports.web}`,
    SignInAccessory: TestLoginPicker,
  }),
);
