import { API_HEADER, apiErrorSchema } from '@rovedesk/core';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import * as z from 'zod';
import { endSession } from '@/features/session/endSession';
import type { Services } from '@/services/Services';
import { Failure, ignoreFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';
import { reachabilityChanged, selectOnline } from './connectionSlice';

const TIMEOUT_MS = 30_000;
const HEALTH_TIMEOUT_MS = 8_000;

/** For a reply whose body doesn't matter. */
export const anyReply = z.unknown();

/** Undefined unless our own server answered: a captive portal's 200 is no answer. */
async function exchange(
  { http, apiUrl }: Services,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown> | undefined> {
  const response = await http
    .request({ baseURL: apiUrl, timeout: TIMEOUT_MS, validateStatus: null, ...request })
    .catch(ignoreFailure);
  return response?.headers[API_HEADER] ? response : undefined;
}

const noteReachability =
  (online: boolean): AsyncThunk =>
  async (dispatch, getState, { sync, senders }) => {
    if (online === selectOnline(getState())) return;
    dispatch(reachabilityChanged(online));
    // While the server is away, the sync's retries are what notices its return.
    await Promise.all([sync, ...(online ? senders : [])].map((loop) => loop.run()));
  };

/** Calls the API as the signed-in user, and checks the reply. Throws a `Failure`. */
export const callApi =
  <Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): AsyncThunk<Reply> =>
  async (dispatch, getState, { services }) => {
    const { token } = getState().session;
    const headers = { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await exchange(services, { ...request, headers });

    const serverIsUp =
      (response && response.status < 500) ||
      (await exchange(services, { url: '/health', timeout: HEALTH_TIMEOUT_MS }))?.status === 200;
    void dispatch(noteReachability(serverIsUp));

    if (token !== getState().session.token) throw new Failure('stale');
    if (!response || !serverIsUp) throw new Failure('unreachable');
    const { status, data } = response;
    if (status >= 500) throw new Failure('server');
    if (status < 400) {
      const reply = schema.safeParse(data);
      if (!reply.success) throw new Failure('unreachable');
      return reply.data;
    }

    const refusal = apiErrorSchema.safeParse(data).data;
    if (token && (status === 401 || refusal?.code === 'disabled')) {
      await dispatch(endSession('disabled'));
      throw new Failure('stale');
    }
    throw new Failure('refused', refusal && { ...refusal, status });
  };
