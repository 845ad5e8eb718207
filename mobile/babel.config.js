module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run import() outside its experimental ESM mode.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
