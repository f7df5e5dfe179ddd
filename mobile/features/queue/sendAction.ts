import {
  attachmentReplySchema,
  commentReplySchema,
  IDEMPOTENCY_HEADER,
  isRemoval,
  MINUTE_MS,
  ticketReplySchema,
} from '@rovedesk/core';
import type { AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { anyReply } from '@/features/connection/callApi';
import type { Report } from '@/features/copy/mergeRecords';
import { callForCopy } from '@/features/copy/takeIn';
import type { FilePart } from '@/services/Services';
import type { AsyncThunk } from '@/store/types';
import type { PendingAction } from './pendingAction';
import { uploadProgressed } from './queueSlice';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

const ticketReport = ticketReplySchema.transform((reply): Report => {
  if (isRemoval(reply)) return { ticket: reply };
  const { event, ...ticket } = reply;
  return { ticket, entries: { events: event ? [event] : [] } };
});

// Until the ticket changes, its create's event is the whole of its timeline.
const creationReport = ticketReport.transform((report): Report =>
  report.ticket.revision === 1 ? { ...report, since: 0 } : report,
);

const commentReport = commentReplySchema.transform((reply): Report => {
  if (!('body' in reply)) return { ticket: reply.ticket };
  const { ticket, event, ...comment } = reply;
  return { ticket, entries: { comments: [comment], events: event ? [event] : [] } };
});

const attachmentReport = attachmentReplySchema.transform((reply): Report => {
  if (!('url' in reply)) return { ticket: reply.ticket };
  const { ticket, ...attachment } = reply;
  return { ticket, entries: { attachments: [attachment] } };
});

const deletionReport = (id: string): z.ZodType<Report> =>
  anyReply.transform((): Report => ({ ticket: { id, revision: Infinity, removed: 'deleted' } }));

/** Makes an action's one request, with `file` if it is a photo. Throws a `Failure`. */
export const sendAction =
  (action: PendingAction, file?: FilePart): AsyncThunk<Report> =>
  (dispatch) => {
    const ticketUrl = `/tickets/${action.ticketId}`;
    const send = (request: AxiosRequestConfig, report: z.ZodType<Report>): Promise<Report> => {
      const headers = { [IDEMPOTENCY_HEADER]: action.id };
      return dispatch(callForCopy({ method: 'POST', ...request, headers }, report));
    };

    switch (action.kind) {
      case 'create':
        return send({ url: '/tickets', data: action.payload }, creationReport);
      case 'update':
        return send({ method: 'PATCH', url: ticketUrl, data: action.payload }, ticketReport);
      case 'take':
        return send({ url: `${ticketUrl}/take`, data: {} }, ticketReport);
      case 'delete':
        return send({ method: 'DELETE', url: ticketUrl }, deletionReport(action.ticketId));
      case 'comment':
        return send({ url: `${ticketUrl}/comments`, data: action.payload }, commentReport);
      case 'resend': {
        const url = `${ticketUrl}/comments/${action.payload.commentId}/resend`;
        return send({ url, data: {} }, commentReport);
      }
      case 'attach': {
        const { photo, commentId } = action.payload;
        const data = new FormData();
        data.append('id', photo.id);
        if (commentId) data.append('commentId', commentId);
        data.append('file', file as Blob);
        const upload: AxiosRequestConfig = {
          url: `${ticketUrl}/attachments`,
          data,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) =>
            dispatch(uploadProgressed({ actionId: action.id, fraction: progress })),
        };
        return send(upload, attachmentReport).finally(() => dispatch(uploadProgressed(null)));
      }
    }
  };
