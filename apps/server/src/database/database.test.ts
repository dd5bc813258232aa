import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../test/empty-database';
import { createLogger } from '../logger';
import { createDatabase } from './database';

describe('a database connection', () => {
  it('limits how long an idle transaction keeps its locks', async () => {
    const database = createDatabase(await createEmptyDatabase(), createLogger('error'));
    onTestFinished(() => database.destroy());

    const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);

    expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
  });
});
