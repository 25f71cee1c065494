import { existsSync } from 'node:fs';
import path from 'node:path';

import { WEB_DIR } from './browser';

export default function checkBuild(): void {
  if (!existsSync(path.join(WEB_DIR, 'index.html'))) {
    throw new Error(`There is no web build in ${WEB_DIR}. Run "npm run build", or set WEB_DIR.`);
  }
}
