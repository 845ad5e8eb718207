/** Packages that ship untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "firebase",
  "@firebase",
  "p-",
  "is-network-error",
  "yocto-queue",
  "supercluster",
  "kdbush",
  "escape-goat",
];

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: "mobile",
    testMatch: ["**/__tests__/**/*.test.{ts,tsx}", "!**/*.unit.test.ts"],
    setupFiles: ["<rootDir>/jest.setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  })),
};
