import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientSave, type PersistedClient } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Storage } from '../../../device/ports';

const prefix = 'catalog.';
/** Raise it when the layout below changes. What was kept in another is then fetched anew. */
const format = '1';

/** Each query's data is JSON text already, and goes on a line of its own without being copied into more JSON. */
function serialize(client: PersistedClient): string {
  const outline = JSON.stringify(client, (key, value: unknown) => (key === 'data' ? null : value));
  return [outline, ...client.clientState.queries.map(({ state }) => state.data)].join('\n');
}

function deserialize(text: string): PersistedClient {
  const [outline = '', ...lines] = text.split('\n');
  const client = JSON.parse(outline) as PersistedClient;
  client.clientState.queries.forEach(({ state }, line) => (state.data = lines[line]));
  return client;
}

/**
 * Queries kept in storage, in named groups. Each group has its own persister and key, and is written
 * only after a good fetch. Persisting the live cache would rewrite everything at each change, and
 * drop a query whose refetch failed.
 */
export class Disk {
  constructor(private readonly storage: Storage) {}

  /** Takes each query's JSON text by its key. False if storage refused, which leaves the old group. */
  async write(group: string, texts: Record<string, string>): Promise<boolean> {
    // A finite `gcTime` would start a timer that holds on to the texts.
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    for (const [key, text] of Object.entries(texts)) queryClient.setQueryData([key], text);
    let written = true;
    const persister = this.persister(group, () => (written = false));
    await persistQueryClientSave({ queryClient, persister, buster: format });
    return written;
  }

  /** Parses one query of a group, however old. Undefined if it is missing or cannot be read. */
  async read<Value>(
    group: string,
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    try {
      const client = await this.persister(group).restoreClient();
      if (client?.buster !== format) return undefined;
      const query = client.clientState.queries.find(({ queryKey }) => queryKey[0] === key);
      return schema.parse(JSON.parse(String(query?.state.data)));
    } catch {
      return undefined;
    }
  }

  async remove(group: string): Promise<void> {
    await this.persister(group).removeClient();
  }

  async groups(): Promise<string[]> {
    const keys = await this.storage.keys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  private persister(group: string, onFailedWrite?: () => void) {
    return createAsyncStoragePersister({
      storage: this.storage,
      key: prefix + group,
      serialize,
      deserialize,
      // The persister swallows a failed write, and this is the only place where it tells of one.
      retry: () => {
        onFailedWrite?.();
        return undefined;
      },
    });
  }
}
