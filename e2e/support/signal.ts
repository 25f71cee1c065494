import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface Signal {
  /** Leads to the server while there is a signal. */
  url: string;
  set(hasSignal: boolean): void;
  close(): void;
}

/** A line to the server that can be cut, for browsers that cannot be told to go offline. */
export async function openSignal(serverUrl: string): Promise<Signal> {
  const { hostname, port } = new URL(serverUrl);
  const calls = new Set<Socket>();
  let isUp = true;
  const relay = createServer((call) => {
    if (!isUp) return void call.destroy();
    calls.add(call);
    pipeline(call, connect(Number(port), hostname), call, () => calls.delete(call));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  function set(hasSignal: boolean): void {
    isUp = hasSignal;
    if (!hasSignal) for (const call of calls) call.destroy();
  }
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    set,
    close() {
      set(false);
      relay.close();
    },
  };
}
