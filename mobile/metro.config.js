const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A release inlines the EXPO_PUBLIC_ settings, but they are not part of Metro's cache key, so a build
// would otherwise keep the settings of the previous one.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
  .sort()
  .join();

module.exports = config;
