import type { MultipartValue } from '@fastify/multipart';
import { LIMITS, newAttachmentSchema } from '@rovedesk/core';
import type { FastifyRequest } from 'fastify';
import { invalidField, tooLarge, unsupportedType } from '../http/errors';

export const MULTIPART_LIMITS = {
  fileSize: LIMITS.photoBytes,
  files: 1,
  parts: 10,
  fieldSize: 100,
};

const TOO_LARGE = `A photo can be up to ${LIMITS.photoBytes / 2 ** 20} MB.`;

export interface Upload {
  id?: string;
  commentId?: string;
  fileName: string;
  /** A temporary file, which is removed once the request is answered. */
  path: string;
}

function refuseForm(error: NodeJS.ErrnoException): never {
  // A failed system call, as on a full disk, is the server's fault and not the form's.
  if (error.syscall) throw error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(TOO_LARGE);
  throw invalidField('file', `Send one photo in a well-formed multipart form (${error.message}).`);
}

/** React Native percent-encodes a file's name, which a browser sends as it is. */
function decodedName(sentName = ''): string {
  try {
    return decodeURIComponent(sentName);
  } catch {
    return sentName;
  }
}

/** The sender's name for the file, made safe to show and to mail, with the ending of what is stored. */
function jpegName(sentName: string): string {
  const stem = sentName.replace(/\.\w{1,5}$/, '').replace(/[\p{C}"*/:<>?\\|]/gu, '');
  return `${Array.from(stem).slice(0, LIMITS.name).join('').trim() || 'photo'}.jpg`;
}

/** Reads the whole form, in any order. The photo waits on disk, so many uploads take little memory. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw unsupportedType('Send the photo as multipart/form-data.');
  const { files, values } = await request.saveRequestFiles().catch(refuseForm);
  const file = files.find(({ fieldname }) => fieldname === 'file');
  if (!file) throw invalidField('file', 'Send the photo in a part named file.');

  const texts = Object.entries(values).map(([name, part]) => [
    name,
    (part as MultipartValue).value ?? part,
  ]);
  const { data: fields, error } = newAttachmentSchema.safeParse(Object.fromEntries(texts));
  const [issue] = error?.issues ?? [];
  if (issue) throw invalidField(issue.path.join('.'), issue.message);
  return { ...fields, fileName: jpegName(decodedName(file.filename)), path: file.filepath };
}
