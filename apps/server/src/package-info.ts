import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

interface PackageInfo {
  root: string;
  version: string;
}

// The code sits at one depth in a checkout and at another in the installed bundle.
function findPackage(folder: string): PackageInfo {
  const file = join(folder, 'package.json');
  if (existsSync(file)) {
    const { name, version } = JSON.parse(readFileSync(file, 'utf8')) as { name?: string; version: string };
    if (name === 'grain-tickets') return { root: folder, version };
  }
  if (dirname(folder) === folder) throw new Error('The package.json of grain-tickets is missing.');
  return findPackage(dirname(folder));
}

export const PACKAGE: PackageInfo = findPackage(dirname(fileURLToPath(import.meta.url)));
