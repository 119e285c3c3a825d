import type { Stop } from '../../device/ports';
import { takeTurns } from '../../device/turns';
import type { Services } from '../../services';
import { Observable } from '../observable';
import { emptyDocument, readDocument, type ShopperDocument } from './document';

/**
 * `failed`: a read or a write went wrong, and is tried again. `newer`: a later release wrote the
 * document, so this one leaves it alone. `set-aside`: it could not be read, and has been moved.
 */
export type StorageTrouble = 'failed' | 'newer' | 'set-aside';

const key = 'shopper';

/** The shopper's document in storage, which other browser tabs may be changing too. */
export class DocumentFile {
  /** As last read or written. */
  readonly document: Observable<ShopperDocument>;
  readonly trouble = new Observable<StorageTrouble | null>(null);
  private text: string | null = null;
  private readonly inTurn = takeTurns();

  constructor(private readonly services: Pick<Services, 'storage' | 'newId'>) {
    this.document = new Observable(emptyDocument(services.newId()));
  }

  followOtherTabs(): Stop {
    return this.services.storage.onUpdateElsewhere((changed) => {
      if (changed === key) void this.load();
    });
  }

  /** False if storage failed, as with each of the calls below. */
  load(): Promise<boolean> {
    return this.attempt(async () => {
      const text = await this.services.storage.getItem(key);
      if (text === null) return this.write((document) => document);
      const stored = this.read(text);
      if (stored === 'newer') throw new NewerDocument();
      if (stored === 'unreadable') return this.setAside(text);
      this.accept(stored, text);
    });
  }

  /** `change` gets what is stored at that moment. `onSaved` runs before any listener hears of it. */
  change(change: (document: ShopperDocument) => ShopperDocument, onSaved?: () => void) {
    return this.attempt(() => this.write(change, onSaved));
  }

  /** Leaves an empty document, and nothing else that the app has stored. */
  wipe(onSaved: () => void): Promise<boolean> {
    const { storage, newId } = this.services;
    return this.attempt(async () => {
      await this.write(() => emptyDocument(newId()), onSaved);
      const others = (await storage.keys()).filter((other) => other !== key);
      await Promise.all(others.map((other) => storage.removeItem(other)));
    });
  }

  private async write(
    change: (document: ShopperDocument) => ShopperDocument,
    onSaved?: () => void,
  ) {
    const { storage, newId } = this.services;
    let document = this.document.get();
    let written = '';
    await storage.update(key, (text) => {
      const stored = text === null ? emptyDocument(newId()) : this.read(text);
      if (stored === 'newer') throw new NewerDocument();
      if (stored === 'unreadable') throw new Error('The stored document cannot be read.');
      document = change(stored);
      written = document === stored && text !== null ? text : JSON.stringify(document);
      return written;
    });
    onSaved?.();
    this.accept(document, written);
  }

  /** The app goes on with the server's records, and the text is kept under another key. */
  private async setAside(text: string) {
    const { storage, newId } = this.services;
    await storage.setItem(`${key}.unreadable.${newId()}`, text);
    await storage.update(key, (now) => (now === text ? null : now));
    await this.write((document) => document);
    this.trouble.set('set-aside');
  }

  private read(text: string) {
    return text === this.text ? this.document.get() : readDocument(text);
  }

  private accept(document: ShopperDocument, text: string) {
    this.text = text;
    this.document.set(document);
  }

  private attempt(task: () => Promise<void>): Promise<boolean> {
    return this.inTurn(task).then(
      () => true,
      (error: unknown) => {
        this.trouble.set(error instanceof NewerDocument ? 'newer' : 'failed');
        return false;
      },
    );
  }
}

class NewerDocument extends Error {}
