import type { Profile } from '@grocery/core/shopper/records';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Services } from '../../services';
import { Credentials } from '../session/credentials';
import { sessionActions } from '../session/session-actions';
import { basketActions } from './basket-actions';
import type { Refusal } from './document';
import { DocumentFile } from './document-file';
import { Editor } from './editor';
import { Exchange } from './exchange';
import { listActions } from './list-actions';
import { sameSubject } from './outbox';
import { RecordStore } from './record-store';
import { Syncer } from './syncer';
import { watchedActions } from './watched-actions';

/** Wires up the shopper's records and session. Nothing is read or sent until it is asked for. */
export function createShopper(services: Services) {
  const { api } = services;
  const file = new DocumentFile(services);
  const store = new RecordStore(file, services.newId);
  const credentials = new Credentials(services);
  const exchange = new Exchange(api, file, credentials);
  const syncer = new Syncer(services, file, store, exchange);
  const editor = new Editor(store, services);

  return {
    file,
    store,
    syncer,
    basket: basketActions(editor),
    list: listActions(editor),
    watched: watchedActions(editor),
    session: sessionActions({ api, file, store, credentials, exchange, syncer }),

    /** Fields that stay as they are make no edit, so that they cannot undo another phone's. */
    changeProfile: (wanted: Partial<Profile>) => {
      const old: Record<string, unknown> = editor.records.profile;
      const changed = Object.entries(wanted).filter(
        ([field, value]) => replaceEqualDeep(old[field], value) !== old[field],
      );
      if (changed.length === 0) return null;
      return editor.one({ type: 'profile', changes: Object.fromEntries(changed) });
    },

    dismissRefusals: (shown: readonly Refusal[]) =>
      file.change((document) => ({
        ...document,
        refusals: document.refusals.filter((one) => !shown.some((it) => sameSubject(it, one))),
      })),

    retry: () => {
      if (file.trouble.get() === 'set-aside') file.trouble.set(null);
      return syncer.retry();
    },
  };
}

export type Shopper = ReturnType<typeof createShopper>;
