import { beforeEach, expect, jest, test } from '@jest/globals';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from './expo-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let statements;
let sql;

async function prepareAsync() {
  const statement = {
    executeAsync: jest.fn(async (values) => ({ getAllAsync: async () => values })),
    finalizeAsync: jest.fn(),
  };
  statements.push(statement);
  return statement;
}

beforeEach(async () => {
  statements = [];
  openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn(), prepareAsync });
  sql = await openDatabase();
  await sql.all('SELECT ?', [1]);
});

test('a prepared statement is reused with new values', async () => {
  expect(await sql.all('SELECT ?', [2])).toEqual([2]);
  expect(statements).toHaveLength(1);
});

test('a statement that failed is finalized and prepared again', async () => {
  statements[0].executeAsync.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(sql.all('SELECT ?', [2])).rejects.toThrow('SQLITE_FULL');
  await sql.all('SELECT ?', [3]);

  expect(statements[0].finalizeAsync).toHaveBeenCalledTimes(1);
  expect(statements[1].executeAsync).toHaveBeenCalledWith([3]);
});

test('concurrent calls do not share a statement', async () => {
  await Promise.all([sql.all('SELECT ?', [2]), sql.all('SELECT ?', [3])]);

  expect(statements[0].executeAsync).toHaveBeenLastCalledWith([2]);
  expect(statements[1].executeAsync).toHaveBeenLastCalledWith([3]);
});
