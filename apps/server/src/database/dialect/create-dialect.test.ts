import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../../test/empty-database';
import { createLogger } from '../../logger';
import { createDatabase } from '../database';

async function createDatabaseWithOrder() {
  const database = createDatabase(await createEmptyDatabase(), createLogger('error'));
  onTestFinished(() => database.destroy());
  await sql`
    create table shop_orders (order_id integer, custom_values jsonb);
    insert into shop_orders values (1, '{"gift_wrap": true}');
  `.execute(database);
  const getOrder = () => database.selectFrom('shopOrders').selectAll().where('orderId', '=', 1).executeTakeFirst();
  return { database, getOrder };
}

describe('createDialect', () => {
  it('converts column names without converting JSON keys', async () => {
    const { getOrder } = await createDatabaseWithOrder();

    expect(await getOrder()).toEqual({ orderId: 1, customValues: { gift_wrap: true } });
  });

  it('prepares a repeated query once', async () => {
    const { database, getOrder } = await createDatabaseWithOrder();

    await getOrder();
    await getOrder();

    expect(await database.selectFrom('pgPreparedStatements').select('name').execute()).toHaveLength(1);
  });

  it('fails a prepared query only once after a migration adds a column', async () => {
    const { database, getOrder } = await createDatabaseWithOrder();
    await getOrder();
    await sql`alter table shop_orders add column is_paid boolean default false`.execute(database);

    await expect(getOrder()).rejects.toThrow();

    expect(await getOrder()).toMatchObject({ isPaid: false });
  });
});
