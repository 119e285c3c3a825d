import { idIn } from './ids';
import type { ImportOptions } from './options';
import type { OpenStore } from './stores/open';

/** One of a store's feeds. */
export interface Source {
  id: string;
  name: string;
  store: OpenStore;
  /** How its file was read, which is remembered for the next. */
  reading?: { encoding: string | null; mapping: Record<string, string> };
}

export const shelfSource = 'shelf';

export function sourceName({ source }: ImportOptions, isDated: boolean): string {
  return source ?? (isDated ? 'flyer' : shelfSource);
}

/** The sources that an import has something to say for. */
export class Sources {
  private readonly byName = new Map<string, Source>();

  constructor(private readonly options: ImportOptions) {}

  of(store: OpenStore, isDated: boolean): Source {
    return this.add({ store, name: sourceName(this.options, isDated) });
  }

  add({ store, name }: Pick<Source, 'store' | 'name'>): Source {
    const key = `${store.searchKey} ${name}`;
    const source = this.byName.get(key) ?? { id: idIn(store.id, 'source', name), name, store };
    this.byName.set(key, source);
    return source;
  }

  all(): Source[] {
    return [...this.byName.values()].sort(
      (a, b) => a.store.name.localeCompare(b.store.name) || a.name.localeCompare(b.name),
    );
  }
}
