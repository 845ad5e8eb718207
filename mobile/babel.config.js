/** The board renders on every report of a fleet. Compiling the whole app would add 100 kB to the web download. */
const COMPILED_DIRECTORY = /[\\/]features[\\/]dispatch[\\/]/;

module.exports = {
  presets: [
    ["babel-preset-expo", { "react-compiler": { sources: (fileName) => COMPILED_DIRECTORY.test(fileName) } }],
  ],
  // Jest cannot run import() outside its experimental ESM mode.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
