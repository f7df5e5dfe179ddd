import { setTimeout as sleep } from 'node:timers/promises';
import { API_HEADER, API_VERSION, IDEMPOTENCY_HEADER } from '@rovedesk/core';
import type { AxiosAdapter } from 'axios';
import type { Dice } from './dice';
import { toWire, type World } from './world';

interface Link {
  offline: boolean;
  /** False drops the Idempotency-Key from every request. */
  idempotency: boolean;
}

export function faultyNetwork(
  world: World,
  link: Link,
  dice: Dice,
  strikes: (fault: string, probability: number) => boolean,
): AxiosAdapter {
  let errorsToCome = 0;

  return async (config) => {
    const answer = (status: number, data: unknown, headers = {}) => ({
      config,
      status,
      statusText: '',
      data,
      headers,
    });
    const serverError = answer(500, { code: 'server', message: '' }, { [API_HEADER]: API_VERSION });
    const request = await toWire(config);
    const isWrite = IDEMPOTENCY_HEADER in request.headers;
    if (!link.idempotency) delete request.headers[IDEMPOTENCY_HEADER];

    if (link.offline || strikes('dropped requests', 0.03)) throw new Error('Network Error');
    if (strikes('captive portal pages', 0.01)) return answer(200, '<h1>Log in to the Wi-Fi</h1>');
    if (isWrite && strikes('runs of 5xx', 0.01)) errorsToCome = 1 + dice.below(12);
    if (isWrite && world.faulty && errorsToCome-- > 0) return serverError;
    if (isWrite && strikes('duplicated requests', 0.05)) {
      const duplicate = sleep(dice.below(80)).then(() => world.deliver(request));
      world.track(duplicate).catch(() => {});
    }

    const reply = await world.deliver(request);

    if (strikes('late replies', 0.03)) await sleep(dice.below(80));
    if (strikes('lost replies', 0.05)) throw new Error('timeout exceeded');
    if (isWrite && strikes('5xx after a commit', 0.02)) return serverError;
    const body = config.responseType === 'arraybuffer' ? reply.rawPayload : reply.body;
    return answer(reply.statusCode, body, reply.headers);
  };
}
