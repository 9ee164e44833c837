import type { Transaction } from './database';
import * as schema from './schema';

export async function clearAllTables(transaction: Transaction): Promise<void> {
  for (const table of Object.values(schema)) await transaction.delete(table);
}
