import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

/** Spreadsheets play no part in sync, and would tie the bundle to more of today's libraries. */
const onlyOurSyncCode: Plugin = {
  name: 'only our sync code',
  setup(bundle) {
    bundle.onLoad({ filter: /sheets\/(import|export)-routes\.ts$/ }, () => ({
      contents: 'export function importRoutes() {} export function exportRoutes() {}',
    }));
    bundle.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@grain/') ? undefined : { external: true },
    );
  },
};

/** This tree's server and sync client, as one module. */
export async function bundleRelease(): Promise<Uint8Array> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'release.ts')],
    plugins: [onlyOurSyncCode],
    ...{ bundle: true, write: false, format: 'esm', platform: 'node' },
  });
  return outputFiles[0]!.contents;
}
