import type { AxiosRequestConfig } from 'axios';
import { anyReply, callApi } from '@/features/connection/callApi';
import type { AsyncThunk } from '@/store/types';

/**
 * Changes a user, a list entry or a saved reply, which needs a connection.
 * Resolves once a sync has brought the change into the store. Throws a `Failure`.
 */
export const changeDirectory =
  (request: AxiosRequestConfig): AsyncThunk =>
  async (dispatch, _getState, { sync }) => {
    await dispatch(callApi(request, anyReply));
    await sync.run();
  };
