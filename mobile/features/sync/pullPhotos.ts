import type { Attachment } from '@rovedesk/core';
import * as z from 'zod';
import { forgetSavedPhotos, savedPhotoName, type PhotoSize } from '@/features/copy/photoNames';
import { allRows, rowOf } from '@/features/copy/table';
import { callForCopy } from '@/features/copy/takeIn';
import { selectMe } from '@/features/directory/selectors';
import { selectSignedIn } from '@/features/session/sessionSlice';
import { isFailure } from '@/store/Failure';
import type { AsyncThunk } from '@/store/types';

/** Full-size photos are large, so only those of the latest attachments stay saved. */
const FULL_SIZE_KEPT = 200;

const bytesSchema = z.custom<ArrayBuffer>().transform((buffer) => new Uint8Array(buffer));

/** An address that shows the attachment, which is downloaded unless it is saved. */
export const attachmentUri =
  (attachment: Attachment, size: PhotoSize): AsyncThunk<string | null> =>
  async (dispatch, _getState, { services: { photos } }) => {
    const name = savedPhotoName(attachment.id, size);
    const saved = await photos.uri(name);
    if (saved) return saved;
    const url = size === 'full' ? attachment.url : attachment.thumbnailUrl;
    const bytes = await dispatch(callForCopy({ url, responseType: 'arraybuffer' }, bytesSchema));
    await photos.save(name, bytes);
    return photos.uri(name);
  };

/** Saves the thumbnails of the user's own tickets, and drops photos that left the copy. */
export function pullThumbnails(): AsyncThunk {
  let doneFor: unknown;
  return async (dispatch, getState, { services: { photos } }) => {
    const { tickets, timelines } = getState().copy;
    if (!selectSignedIn(getState()) || timelines === doneFor) return;
    const me = selectMe(getState());
    const attachments = allRows(timelines)
      .flatMap((timeline) => timeline.attachments)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

    const wanted = new Set([
      ...attachments.map(({ id }) => savedPhotoName(id, 'thumbnail')),
      ...attachments.slice(0, FULL_SIZE_KEPT).map(({ id }) => savedPhotoName(id, 'full')),
    ]);
    await forgetSavedPhotos(photos, wanted);

    const saved = new Set(await photos.names());
    for (const attachment of attachments) {
      const isOwn = rowOf(tickets, attachment.ticketId)?.assigneeId === me.id;
      if (!isOwn || saved.has(savedPhotoName(attachment.id, 'thumbnail'))) continue;
      await dispatch(attachmentUri(attachment, 'thumbnail')).catch((error: unknown) => {
        if (!isFailure(error, 'refused')) throw error;
      });
    }
    doneFor = timelines;
  };
}
