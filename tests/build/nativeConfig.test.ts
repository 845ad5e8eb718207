import { execa } from "execa";
import { beforeAll, expect, test } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";

const readConfig = (type, env) =>
  execa("expo", ["config", "--type", type, "--json"], {
    cwd: resolveFromRoot("mobile"),
    preferLocal: true,
    env,
  });

let modResults;

beforeAll(async () => {
  const { stdout } = await readConfig("introspect", { EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: "test-maps-key" });
  modResults = JSON.parse(stdout)._internal.modResults;
});

test("Android requests only the permissions that the app uses", () => {
  const { manifest } = modResults.android.manifest;
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(permissions.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-maps-key" },
  });
});

test("iOS explains each permission and enables the background modes", () => {
  const { infoPlist } = modResults.ios;
  const explanation = expect.stringContaining("Tallyway");
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"))),
  ).toEqual({
    NSCameraUsageDescription: explanation,
    NSPhotoLibraryUsageDescription: explanation,
    NSLocationWhenInUseUsageDescription: explanation,
    NSLocationAlwaysUsageDescription: explanation,
    NSLocationAlwaysAndWhenInUseUsageDescription: explanation,
  });
  expect(infoPlist).toMatchObject({
    GMSApiKey: "test-maps-key",
    UIBackgroundModes: expect.arrayContaining(["location", "processing"]),
  });
});

test("a native build names a missing variable", async () => {
  await expect(readConfig("public", { EAS_BUILD: "true", EXPO_PUBLIC_WEB_APP_URL: "" })).rejects.toThrow(
    /requires .*EXPO_PUBLIC_WEB_APP_URL/,
  );
});
