import { build, type Plugin } from "esbuild";
import { resolveFromRoot } from "./paths";

const PAGE_NAMES = ["driver", "tracking"];

interface BundledPages {
  bundles: Record<string, { script: string; style: string }>;
  sourceFiles: string[];
}

/** Bundles each link page into one script and one style sheet, which the server inlines. */
export async function bundlePages(): Promise<BundledPages> {
  const { outputFiles, metafile } = await build({
    absWorkingDir: resolveFromRoot(),
    entryPoints: Object.fromEntries(PAGE_NAMES.map((name) => [name, `functions/pages/${name}/main.tsx`])),
    outdir: "pages",
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    target: ["chrome90", "firefox98", "safari15.4"],
  });
  const getOutput = (fileName: string): string => {
    const file = outputFiles.find(({ path }) => path.endsWith(fileName));
    if (!file) throw new Error(`The page build has no output ${fileName}`);
    return file.text;
  };
  return {
    bundles: Object.fromEntries(
      PAGE_NAMES.map((name) => [name, { script: getOutput(`${name}.js`), style: getOutput(`${name}.css`) }]),
    ),
    sourceFiles: Object.keys(metafile.inputs).map((file) => resolveFromRoot(file)),
  };
}

/** Provides the module `virtual:page-bundles`. */
export const pageBundlesPlugin: Plugin = {
  name: "page-bundles",
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^virtual:page-bundles$/ }, ({ path }) => ({ path, namespace: "pages" }));
    onLoad({ filter: /./, namespace: "pages" }, async () => {
      const { bundles, sourceFiles } = await bundlePages();
      return { contents: `export default ${JSON.stringify(bundles)}`, watchFiles: sourceFiles };
    });
  },
};
