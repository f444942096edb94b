import type { AxiosAdapter } from 'axios';

import type { Clock } from '@/src/platform/ports';

import { requestOf, responseOf, type Reply, type Request } from '../in-process';
import type { World } from './world';

export type Link = 'up' | 'down' | 'portal';

const PORTAL_STATUSES = [200, 200, 302, 401, 403, 511];

/** One app's way to the server. What it has sent travels on even if the app is killed. */
export function createNetwork(world: World, link: () => Link, timers: Pick<Clock, 'after'>): AxiosAdapter {
  const { dice, server, strikes } = world;
  const latency = (): number => (strikes('reordering') ? dice.between(500, 25_000) : dice.between(5, 120));

  async function serve(request: Request): Promise<Reply> {
    if (strikes('5xx before the write')) return { status: 503, body: '{"message":"Busy"}' };
    const reply = await server.answer(request);
    world.trace.push(`         ${request.method} ${request.url} ${reply.status}`);
    return strikes('5xx after the write') ? { status: 502, body: '<h1>Bad gateway</h1>' } : reply;
  }

  /** Null is a broken connection. A loss is as often silent, and then only the timeout ends the wait. */
  function send(request: Request, receive: (reply: Reply | null) => void): void {
    const lose = (): void => void (dice.chance(0.5) && receive(null));
    if (link() === 'down' || server.isDown) return receive(null);
    if (link() === 'portal')
      return receive({ status: dice.pick(PORTAL_STATUSES), body: '<html>Accept the terms</html>' });
    if (strikes('dropped request')) return lose();
    if (strikes('duplicate')) world.after(dice.between(5, 40_000), () => serve(request));
    world.after(latency(), async () => {
      const reply = await serve(request);
      if (link() !== 'up' || strikes('dropped reply')) lose();
      else receive(reply);
    });
  }

  return (config) =>
    new Promise((resolve, reject) => {
      const cancelTimeout = timers.after(config.timeout!, () => reject(new Error('timeout')));
      send(requestOf(config), (reply) =>
        timers.after(latency(), () => {
          cancelTimeout();
          if (reply) resolve(responseOf(config, reply));
          else reject(new Error('Network Error'));
        }),
      );
    });
}
