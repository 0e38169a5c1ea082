import type { z } from 'zod';

import { groupBy, removeById, upsertById } from '@/utils/collections';

import type { Database } from './database';
import { createRowsParser } from './parseStored';

/** Rows stored as one JSON array per shard. A change rewrites only the shards that it touches. */
export function createCollection<Row extends { id: string }>(
  database: Database,
  name: string,
  schema: z.ZodType<Row>,
  getShardId?: (row: Row) => string,
) {
  const parseRows = createRowsParser(schema);

  function splitIntoShards(rows: readonly Row[]): Map<string, Row[]> {
    return groupBy(rows, (row) => (getShardId ? `${name}:${getShardId(row)}` : name));
  }

  async function updateShards(
    rows: readonly Row[],
    merge: (storedRows: Row[], changedRows: Row[]) => Row[],
  ) {
    for (const [valueName, changedRows] of splitIntoShards(rows)) {
      await database.update(valueName, parseRows, (storedRows) => {
        const mergedRows = merge(storedRows ?? [], changedRows);
        return mergedRows.length > 0 ? mergedRows : null;
      });
    }
  }

  return {
    splitIntoShards,

    async loadAll(): Promise<Row[]> {
      const shards: Row[][] = [];
      for (const valueName of await database.listValueNames(name)) {
        shards.push((await database.read(valueName, parseRows)) ?? []);
      }
      return shards.flat();
    },

    async listShardIds(): Promise<string[]> {
      const namePrefix = `${name}:`;
      return (await database.listValueNames(namePrefix)).map((valueName) =>
        valueName.slice(namePrefix.length),
      );
    },

    async loadShard(shardId: string): Promise<Row[]> {
      return (await database.read(`${name}:${shardId}`, parseRows)) ?? [];
    },

    /** Rejects an invalid row, which the next read would otherwise quarantine. */
    async upsert(rows: readonly Row[]): Promise<void> {
      const validRows = rows.map((row) => schema.parse(row));
      await updateShards(validRows, upsertById);
    },

    remove: (rows: readonly Row[]) => updateShards(rows, removeById),
  };
}
