import { fileURLToPath } from 'node:url';
import { buildModels } from '../../build/build-models';
import { nodePlatform } from '../node';

export function fixture(name: string): string {
  return fileURLToPath(new URL(`../../fixtures/${name}.jpg`, import.meta.url));
}

/** The real models on the real runtime, built first if they are missing. */
export function realPlatform() {
  buildModels();
  return nodePlatform({ threads: 1 });
}
