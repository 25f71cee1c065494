import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** The path of rclone 1.65 or later. Without it, the tests that need a bucket are skipped. */
export const RCLONE = process.env.TEST_RCLONE;

export interface TestBucket {
  /** The settings that reach it. It has one bucket, `s3://grain`. */
  env: Record<`S3_${'ENDPOINT' | 'ACCESS_KEY_ID' | 'SECRET_ACCESS_KEY'}`, string>;
  stop(): Promise<void>;
}

/** A real S3 server on a free loopback port. */
export async function startBucket(): Promise<TestBucket> {
  const folder = await mkdtemp(join(tmpdir(), 'grain-bucket-'));
  await mkdir(join(folder, 'grain'));
  const keys = { S3_ACCESS_KEY_ID: 'test', S3_SECRET_ACCESS_KEY: 'not/secret' };
  const options = ['--addr', '127.0.0.1:0', '--auth-key', Object.values(keys).join(), '--config', ''];
  const child = spawn(RCLONE!, ['serve', 's3', folder, ...options], { stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'close');
  const S3_ENDPOINT = await new Promise<string>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (url) resolve(url[0]);
    });
    exited.then(() => reject(new Error('rclone did not start.')), reject);
  });
  return {
    env: { S3_ENDPOINT, ...keys },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
