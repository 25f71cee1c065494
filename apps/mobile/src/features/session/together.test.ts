import { together } from './together';

async function afterMicrotasks<T>(count: number, value: T): Promise<T> {
  for (let turn = 0; turn < count; turn++) await Promise.resolve();
  return value;
}

test('a quick answer waits for a slower one that was asked for with it', async () => {
  let isSlowIn = false;
  const quick = together(afterMicrotasks(1, 'quick'));
  void together(afterMicrotasks(50, 'slow').then(() => (isSlowIn = true)));
  expect(await quick).toBe('quick');
  expect(isSlowIn).toBe(true);
});

test('an answer is held up neither by one that never comes nor by one that fails', async () => {
  void together(new Promise(() => {}));
  const failed = together(Promise.reject(new Error('damaged'))).catch((error: Error) => error.message);
  expect(await together(Promise.resolve('sound'))).toBe('sound');
  expect(await failed).toBe('damaged');
});
