export { default as initialResources } from "./locales/en/resources";
