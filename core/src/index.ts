export * from './leftToRight';
export * from './limits';
export * from './api/auth';
export * from './api/fields';
export * from './api/lists';
export * from './api/notifications';
export * from './api/people';
export * from './api/sync';
export * from './api/ticketQueries';
export * from './api/ticketWrites';
export * from './api/tickets';
export * from './rules/access';
export * from './rules/alerts';
export * from './rules/applyCommand';
export * from './rules/commands';
export * from './rules/customers';
export * from './rules/lifecycle';
export * from './rules/listing';
export * from './rules/refusals';
export * from './rules/search';
export {
  API_HEADER,
  API_VERSION,
  IDEMPOTENCY_HEADER,
  apiErrorSchema,
  cursorField,
  pageOf,
  type ApiErrorBody,
  type Page,
} from './api/protocol';
