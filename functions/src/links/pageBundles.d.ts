/** Built from functions/pages by scripts/bundlePages.ts. */
declare module "virtual:page-bundles" {
  const bundles: Record<"driver" | "tracking", { script: string; style: string }>;
  export default bundles;
}
