import { z, type ZodType } from 'zod';

import type { KeyValueStorage } from '../platform/storage';

/** One versioned JSON document under one key. */
export interface StoredValue<T> {
  /** Resolves to null when nothing is stored. Rejects when the document is invalid, and keeps it. */
  read(storage: KeyValueStorage): Promise<T | null>;
  write(storage: KeyValueStorage, value: T): Promise<void>;
  remove(storage: KeyValueStorage): Promise<void>;
}

export function defineStoredValue<T>(
  key: string,
  version: number,
  schema: ZodType<T>,
): StoredValue<T> {
  const documentSchema = z.object({ version: z.literal(version), value: schema });
  return {
    async read(storage) {
      const text = await storage.getItem(key);
      // A document is parsed once per launch, so compiling its schema would cost more than it saves.
      return text === null ? null : documentSchema.parse(JSON.parse(text), { jitless: true }).value;
    },
    write: (storage, value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: (storage) => storage.removeItem(key),
  };
}
