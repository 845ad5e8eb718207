import path from "node:path";
import { getConfig, type ConfigContext, type ExpoConfig } from "expo/config";

export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: config } = getConfig(path.join(projectRoot, "../mobile"), { isPublicConfig: true });
  return {
    ...config,
    name: "Tallyway Dev",
    slug: "tallyway-dev",
    scheme: "tallyway-dev",
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
  };
}
