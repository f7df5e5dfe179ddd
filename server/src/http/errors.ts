import { API_HEADER, API_VERSION, type ApiErrorBody } from '@rovedesk/core';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

export interface Failure extends ApiErrorBody {
  status: number;
}

/** Thrown to answer with a refusal. It also rolls back the transaction that it passes through. */
export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

export const invalidField = (field: string, message: string): ApiError =>
  new ApiError({ status: 400, code: 'invalid', message, fields: { [field]: message } });

export const duplicateField = (field: string, message: string): ApiError =>
  new ApiError({ status: 409, code: 'duplicate', message, fields: { [field]: message } });

export const forbidden = (message: string): ApiError =>
  new ApiError({ status: 403, code: 'forbidden', message });

export const notFound = (message: string): ApiError =>
  new ApiError({ status: 404, code: 'not_found', message });

export const conflict = (code: string, message: string): ApiError =>
  new ApiError({ status: 409, code, message });

export const tooLarge = (message: string): ApiError =>
  new ApiError({ status: 413, code: 'too_large', message });

export const unsupportedType = (message: string): ApiError =>
  new ApiError({ status: 415, code: 'unsupported_type', message });

const MAX_FIELDS_NAMED = 20;

function problemsIn(issue: FastifySchemaValidationError, part: string): [string, string][] {
  const path = issue.instancePath.split('/').filter(Boolean);
  if (issue.keyword === 'unrecognized_keys') {
    const keys = issue.params.keys as string[];
    return keys.map((key) => [[...path, key].join('.'), `There is no field named ${key}.`]);
  }
  return [[path.join('.') || part, issue.message ?? 'This is not valid.']];
}

function validationFailure({ validation = [], validationContext = 'body' }: FastifyError): Failure {
  const problems = validation
    .flatMap((issue) => problemsIn(issue, validationContext))
    .slice(0, MAX_FIELDS_NAMED);
  return {
    status: 400,
    code: 'invalid',
    message: problems[0]?.[1] ?? 'This is not valid.',
    // Reversed, so that a field keeps the first of its messages.
    fields: Object.fromEntries(problems.toReversed()),
  };
}

const CODES_BY_STATUS: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

function failureOf(error: FastifyError): Failure {
  if (error instanceof ApiError) return error.failure;
  if (error.validation) return validationFailure(error);
  const { statusCode: status = 500, message } = error;
  return status < 500
    ? { status, code: CODES_BY_STATUS[status] ?? 'invalid', message }
    : { status: 500, code: 'internal', message: 'Something went wrong on the server.' };
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, ...body } = failureOf(error);
  // Not the whole error: PostgreSQL's `detail` quotes the row, and with it a ticket's text.
  if (status >= 500) request.log.error({ code: error.code, stack: error.stack }, 'Request failed');
  void reply.status(status).header(API_HEADER, API_VERSION).send(body);
}
