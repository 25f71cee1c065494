import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { RetryLoop } from './retry-loop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function failingLoop() {
  const times: number[] = [];
  const loop = new RetryLoop(async () => (times.push(Date.now()), 'failed'));
  void loop.run();
  return { loop, times };
}

it('backs off to a minute, and never gives up', async () => {
  const { loop, times } = failingLoop();
  await vi.advanceTimersByTimeAsync(20 * 3_600_000);
  loop.stop();
  const gaps = times.slice(1).map((time, at) => time - times[at]!);
  expect(gaps[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...gaps.slice(6))).toBeGreaterThanOrEqual(45_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(60_000);
  expect(gaps.length).toBeGreaterThan(1200);
});

it('cuts a backoff short when woken, but not when nudged', async () => {
  const { loop, times } = failingLoop();
  await vi.advanceTimersByTimeAsync(1);
  loop.nudge();
  await vi.advanceTimersByTimeAsync(1);
  expect(times).toHaveLength(1);
  loop.wake();
  await vi.advanceTimersByTimeAsync(1);
  expect(times).toHaveLength(2);
  loop.stop();
});
