import {
  cursorField,
  customerQuerySchema,
  customerSchema,
  LIMITS,
  line,
  pageOf,
  parseCustomerSearch,
} from '@rovedesk/core';
import { CUSTOMER_COLUMNS } from '../db/columns';
import { fitsPattern, holdsWord, indexPatterns } from '../db/textSearch';
import { encodeCursor, pageStart } from '../http/cursor';
import type { Routes } from '../http/routes';
import { allOf, visibleTo } from '../tickets/conditions';

const lastEmailSchema = line(LIMITS.email);

export const customerRoutes: Routes = async (app, { db }) => {
  app.get(
    '/customers',
    {
      schema: {
        querystring: customerQuerySchema.extend({ cursor: cursorField }),
        response: { 200: pageOf(customerSchema) },
      },
    },
    async ({ user, query }) => {
      const words = parseCustomerSearch(query.q);
      const found = await db
        .selectFrom('customers')
        .select(CUSTOMER_COLUMNS)
        .where(allOf([...words.map(holdsWord), ...indexPatterns(words).map(fitsPattern)]))
        .where('email', '>', pageStart(lastEmailSchema, query.cursor) ?? '')
        // A customer whose tickets are all hidden would give away that they exist.
        .where(({ exists, selectFrom }) =>
          exists(
            selectFrom('tickets')
              .select('tickets.id')
              .whereRef('customerId', '=', 'customers.id')
              .where(visibleTo(user)),
          ),
        )
        .orderBy('email')
        .limit(LIMITS.pageSize + 1)
        .execute();
      const items = found.slice(0, LIMITS.pageSize);
      const hasMore = found.length > items.length;
      return { items, nextCursor: hasMore ? encodeCursor(items.at(-1)?.email) : null };
    },
  );
};
