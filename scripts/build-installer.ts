// Writes dist/grain-tickets.run: deploy/install.sh, followed by an archive of the program, its packages and
// the Node that runs this script. What is native is compiled here, so the farm's machine needs no compiler.
import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';
import manifest from '../package.json' with { type: 'json' };

const NODE_MAJOR = 24;
const ROOT = resolve(import.meta.dirname, '..');
const INSTALLER = join(ROOT, 'dist/grain-tickets.run');
const NODE_HOME = dirname(dirname(process.execPath));

function copyFromCheckout(stage: string, patterns: string[]): void {
  for (const file of globSync(patterns, { cwd: ROOT })) cpSync(join(ROOT, file), join(stage, file));
}

/** The versions of the lock file, which are the ones that were tested. */
function addPackages(stage: string): void {
  const workspaces = manifest.workspaces.map((folder) => `${folder}/package.json`);
  copyFromCheckout(stage, ['package.json', 'package-lock.json', ...workspaces]);
  const env = { ...process.env, npm_config_nodedir: NODE_HOME };
  const npm = (...args: string[]): void =>
    void execFileSync('npm', args, { cwd: stage, env, stdio: 'inherit' });
  npm('ci', '--omit=dev', '--workspaces=false', '--ignore-scripts', '--no-audit', '--no-fund');
  npm('rebuild', 'better-sqlite3');

  const unused = [
    '{apps,packages,package-lock.json}',
    'node_modules/better-sqlite3/{deps,src}',
    'node_modules/better-sqlite3/build/Release/!(better_sqlite3.node)',
    'node_modules/onnxruntime-node/bin/*/!(linux)',
    `node_modules/onnxruntime-node/bin/*/linux/!(${process.arch})`,
  ];
  for (const path of globSync(unused, { cwd: stage, onlyFiles: false, expandDirectories: false }))
    rmSync(join(stage, path), { recursive: true, force: true });
}

/** Some builds of Node, such as conda-forge's, keep their libraries in ../lib. */
function addNode(stage: string): void {
  cpSync(process.execPath, join(stage, 'node/bin/node'));
  const linked = execFileSync('ldd', [process.execPath], { encoding: 'utf8' }).match(/(?<==> )\/\S+/g) ?? [];
  for (const library of linked.filter((path) => path.startsWith(`${NODE_HOME}/bin/../lib/`)))
    cpSync(realpathSync(library), join(stage, 'node/lib', basename(library)));
}

if (process.platform !== 'linux' || !process.version.startsWith(`v${NODE_MAJOR}.`)) {
  console.error(`Run this on Debian with Node ${NODE_MAJOR}: the installer carries the Node that builds it.`);
  process.exit(1);
}

const stage = mkdtempSync(join(tmpdir(), 'grain-installer-'));
try {
  addPackages(stage);
  addNode(stage);
  copyFromCheckout(stage, [...manifest.files, 'LICENSE', 'deploy/{Caddyfile,grain-tickets*,node}']);
  cpSync(join(ROOT, 'deploy/install.sh'), INSTALLER);
  appendFileSync(INSTALLER, execFileSync('tar', ['-czC', stage, '.'], { maxBuffer: Infinity }));
  console.log(`Wrote ${INSTALLER}, for Linux on ${process.arch}, with Node ${process.version}.`);
} finally {
  rmSync(stage, { recursive: true, force: true });
}
