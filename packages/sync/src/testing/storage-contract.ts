/** What every KeyValueStore must do. It needs no test runner, so the same cases run in Node, under Jest and in a browser. */
import type { KeyChange, KeyValueStore } from '../device/device';

function same(actual: unknown, expected: unknown): void {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted.slice(0, 200)}, and got ${got?.slice(0, 200)}`);
}

/** Each case is given a prefix that holds no key yet. */
export const STORAGE_CONTRACT: Record<string, (store: KeyValueStore, at: string) => Promise<void>> = {
  async 'reads in the order asked, with null for what is absent'(store, at) {
    await store.write([
      [`${at}a`, '1'],
      [`${at}b`, '2'],
    ]);
    same(await store.read([`${at}b`, `${at}none`, `${at}a`, `${at}b`]), ['2', null, '1', '2']);
    same(await store.read([]), []);
  },

  async 'keeps any text as it is, empty or long'(store, at) {
    const texts = ['', '007', '1.50', 'null', `Peña’s "bin" 🌽\n\\`, 'x'.repeat(3_000_000)];
    await store.write(texts.map((text, index) => [at + index, text]));
    same(await store.read(texts.map((_, index) => at + index)), texts);
  },

  async 'applies changes in order, and removes what may be absent'(store, at) {
    const [a, b, c] = [`${at}a`, `${at}b`, `${at}c`];
    same(
      await store.write([
        [a, '1'],
        [a, '2'],
        [b, '1'],
        [b, null],
        [c, null],
        [c, '3'],
      ]),
      true,
    );
    same(await store.write([]), true);
    same(await store.read([a, b, c]), ['2', null, '3']);
    same((await store.keys(at)).sort(), [a, c]);
  },

  async 'lists by a prefix that is plain text, in its own case'(store, at) {
    const names = ['a_/1', 'a_/é', 'a_/🌽', 'ab/1', 'A_/1', 'a_', 'a%'];
    await store.write(names.map((name) => [at + name, '']));
    same((await store.keys(`${at}a_/`)).sort(), [`${at}a_/1`, `${at}a_/é`, `${at}a_/🌽`]);
    same(await store.keys(`${at}none`), []);
  },

  async 'writes nothing unless the guard holds'(store, key) {
    const changes = (value: string): KeyChange[] => [
      [`${key}other`, value],
      [key, value],
    ];
    same(await store.write(changes('no'), { key, value: '' }), false);
    same(await store.write(changes(''), { key, value: null }), true);
    same(await store.write(changes('no'), { key, value: null }), false);
    same(await store.read([key, `${key}other`]), ['', '']);
    same(await store.write(changes('yes'), { key, value: '' }), true);
    same(await store.read([key, `${key}other`]), ['yes', 'yes']);
  },

  async 'lets one of many writers through the same guard'(store, key) {
    const writers = ['0', '1', '2', '3', '4'];
    const won = await Promise.all(
      writers.map((writer) => store.write([[key, writer]], { key, value: null })),
    );
    same(
      await store.read([key]),
      writers.filter((_, index) => won[index]),
    );
  },

  async 'keeps the order of writes that were not awaited'(store, key) {
    await Promise.all(['1', null, '2', '3'].map((value) => store.write([[key, value]])));
    same(await store.read([key]), ['3']);
  },
};
