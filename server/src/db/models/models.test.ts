import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/testDatabase';
import { openDatabase } from '../database';

let database, db;
beforeAll(async () => {
  database = await createTestDatabase();
  db = await openDatabase(database.env);
});
afterAll(async () => {
  await db.close();
  await database.remove();
});

// The compiler holds a model's attributes to core's schemas.
it('gives each model the columns, types and key that the migrations made', async () => {
  for (const model of Object.values(db.models)) {
    const made = await db.sequelize
      .getQueryInterface()
      .describeTable(model.tableName);
    const declared = Object.values(model.getAttributes()).map(
      ({ field, type, primaryKey = false }) => [
        field,
        { type: String(type).replace('DECIMAL', 'NUMERIC'), primaryKey },
      ],
    );
    expect(made, model.name).toMatchObject(Object.fromEntries(declared));
    expect(Object.keys(made), model.name).toHaveLength(declared.length);
  }
});
