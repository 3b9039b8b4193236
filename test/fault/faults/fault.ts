import type { Random } from '../../../bench/random';
import { dropNextReply, type TcpProxy } from '../../support/tcpProxy';
import type { RunContext } from '../runContext';
import type { System } from '../system';

/** How long a fault waits for the traffic that it needs before it gives up. */
export const TRIGGER_TIMEOUT_MS = 20_000;

const CLOCK_SKEW_MS = 10 * 60_000;

export interface FaultContext extends System {
  random: Random;
  /** How long the fault lasts, if it is not instantaneous. */
  durationMs: number;
}

/** Resolves once the fault is over: with false if it had no effect, and must not be counted. */
export type Fault<Target> = (context: FaultContext, target: Target) => Promise<boolean | void>;

/** Sets a clock ten minutes ahead or behind for the duration of the fault. */
export async function skewClock(
  { run, random, durationMs }: FaultContext,
  setSkewMs: (skewMs: number) => unknown,
) {
  await setSkewMs(random.drawItem([-CLOCK_SKEW_MS, CLOCK_SKEW_MS]));
  await run.sleep(durationMs);
  await setSkewMs(0);
}

export function readRequestLine(chunk: Buffer) {
  return chunk.toString('latin1', 0, chunk.indexOf('\r\n'));
}

/** Drops replies to matching requests until one was a 200, which the server sends after its commit. */
export async function dropSuccessfulReply(run: RunContext, proxy: TcpProxy, requestLine: RegExp) {
  let hasDropped = false;
  const unsubscribe = proxy.subscribeToRequests((chunk, connection) => {
    if (!requestLine.test(readRequestLine(chunk))) return;
    dropNextReply(connection, (reply) => (hasDropped ||= reply.includes('HTTP/1.1 200')));
  });
  return run.waitUntil(() => hasDropped, TRIGGER_TIMEOUT_MS).finally(unsubscribe);
}
