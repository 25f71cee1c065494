import { cpSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const ROOT = resolve(import.meta.dirname, '..');

/** Workspaces are inlined, so the package installs with only the root's dependencies. */
export async function buildCommandLine(dist: string): Promise<void> {
  const outdir = join(dist, 'cli');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [join(ROOT, 'apps/server/src/cli/main.ts')],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    // An inlined CommonJS library still requires Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  });
  // The reader looks for its models in ../models, here as in its own package.
  cpSync(join(ROOT, 'packages/reader/models'), join(dist, 'models'), { recursive: true });
}
