import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PACKAGE } from '../package-info';

const MAIN = join(PACKAGE.root, 'apps/server/src/cli/main.ts');

export interface CliProcess {
  child: ChildProcess;
  output: { stdout: string; stderr: string };
  exited: Promise<{ code: number | null; stdout: string; stderr: string }>;
}

/** `grain-tickets` from source, in a process of its own, with no settings but those given. */
export function spawnCli(args: string[], env: Record<string, string> = {}): CliProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { cwd: PACKAGE.root, env });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, output, exited: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** `grain-tickets serve` on a free port, once it has printed its address. */
export function spawnServer(env: Record<string, string>): Promise<CliProcess & { url: string }> {
  const cli = spawnCli(['serve'], { PORT: '0', ...env });
  return new Promise((resolve, reject) => {
    cli.child.stderr!.on('data', () => {
      const url = /running at (\S+)\n/.exec(cli.output.stderr)?.[1];
      if (url) resolve({ ...cli, url });
    });
    void cli.exited.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
}
