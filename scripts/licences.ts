import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';

interface Installed {
  name: string;
  version: string;
  license?: string;
  private?: boolean;
  realpath: string;
}

// Workbox is a build tool, but its runtime goes into the service worker.
const SHIPPED =
  '.prod, [name=workbox-core], [name=workbox-precaching], [name=workbox-routing], [name=workbox-strategies]';
const RULE = `\n\n${'='.repeat(80)}\n\n`;

function textsIn(folder: string, patterns: string[]): string[] {
  const files = globSync(patterns, { cwd: folder, caseSensitiveMatch: false });
  return files.sort().map((file) => readFileSync(join(folder, file), 'utf8').trim());
}

/** Our own notices, then each licence text once, under the packages that npm says are shipped with it. */
export function licencesOfPackages(root: string): string {
  // Under `npm run -s`, npm would inherit that level and print no answer.
  const answer = execSync(`npm query --loglevel=error "${SHIPPED}"`, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  const packagesByText = new Map<string, Set<string>>();
  for (const { name, version, license, realpath, private: isOurs } of JSON.parse(answer) as Installed[]) {
    if (isOurs || realpath === root) continue;
    const text =
      textsIn(realpath, ['{licen{c,s}e,copying,notice}*']).join('\n\n') ||
      `Licence, as declared in package.json: ${license ?? 'none'}. No text comes with the package.`;
    packagesByText.set(text, (packagesByText.get(text) ?? new Set<string>()).add(`${name} ${version}`));
  }
  const sections = [...packagesByText].map(([text, names]) => `${[...names].sort().join('\n')}\n\n${text}`);
  return [
    ...textsIn(root, ['THIRD-PARTY-NOTICES.md']),
    ...textsIn(root, ['LICENSES/*']),
    ...sections.sort(),
  ].join(RULE);
}
