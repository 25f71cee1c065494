/** expo-file-system and expo-asset on a real folder, whose name has a space as iOS paths can. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const ROOT = fs.mkdtempSync(path.join(tmpdir(), 'Grain Tickets '));
export const BUNDLE = path.join(ROOT, 'app.bundle');
export const FIXTURES = path.join(__dirname, '../../../../../packages/reader/fixtures');

export const uriOf = (file: string) => pathToFileURL(file).href;
export const pathOf = (uri: string) => fileURLToPath(uri);

let made = 0;
export function cacheFile(bytes: Uint8Array, folder = ''): string {
  const file = path.join(ROOT, folder, `${++made}.jpg`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return uriOf(file);
}

class File {
  uri: string;

  constructor(base: string, ...names: string[]) {
    this.uri = uriOf(path.join(pathOf(base), ...names));
  }
  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }
  write = (bytes: Uint8Array) => fs.writeFileSync(pathOf(this.uri), bytes);
  bytes = async () => new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  delete = () => fs.rmSync(pathOf(this.uri));
  copy = async (to: File) => fs.copyFileSync(pathOf(this.uri), pathOf(to.uri));
  move = async (to: File) => this.moveSync(to);
  moveSync = (to: File) => {
    fs.renameSync(pathOf(this.uri), pathOf(to.uri));
    this.uri = to.uri;
  };
}

class Directory extends File {
  override delete = () => fs.rmSync(pathOf(this.uri), { recursive: true });
}

export const expoFileSystem = { File, Directory, Paths: { cache: uriOf(ROOT), document: uriOf(ROOT) } };

/** A bundled file's "number" is its path here. It is served from inside the app's bundle. */
export const expoAsset = {
  Asset: {
    fromModule: (source: string) => ({
      hash: 'hash',
      async downloadAsync() {
        const bundled = path.join(BUNDLE, path.basename(source));
        fs.cpSync(source, bundled);
        return { localUri: uriOf(bundled) };
      },
    }),
  },
};
