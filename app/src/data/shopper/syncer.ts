import { fail, failedAs, type Result } from '../../api/result';
import type { Stop } from '../../device/ports';
import { takeTurns } from '../../device/turns';
import type { Services } from '../../services';
import { Observable } from '../observable';
import type { DocumentFile } from './document-file';
import type { Exchange } from './exchange';
import type { RecordStore } from './record-store';

export type LinkState = 'online' | 'offline' | 'server-error';

const pullEveryMs = 15_000;
/** Lets a run of taps on a stepper travel together. */
const gatherMs = 100;
const firstRetryMs = 1000;
/** A request with no answer by then counts as offline, though it may still get through. */
const hangMs = 4000;

/** Decides when to sync, and knows from the outcome how the link is. */
export class Syncer {
  readonly link = new Observable<LinkState>('online');
  private readonly inTurn = takeTurns();
  private waiting: Promise<void> | null = null;
  private running: AbortController | null = null;
  private stopTimer: Stop | undefined;
  private started = false;
  private onScreen = true;
  private failures = 0;

  constructor(
    private readonly services: Pick<Services, 'timers' | 'network' | 'foreground'>,
    private readonly file: DocumentFile,
    private readonly store: RecordStore,
    private readonly exchange: Exchange,
  ) {}

  start(): Stop {
    const { network, foreground } = this.services;
    let unsentCount = this.store.unsentCount.get();
    const stops = [
      this.file.followOtherTabs(),
      this.store.unsentCount.subscribe(() => {
        if (this.store.unsentCount.get() > unsentCount) this.syncAfter(gatherMs);
        unsentCount = this.store.unsentCount.get();
      }),
      // The signal can be wrong either way, so a request finds out.
      network.subscribe(() => void this.retry()),
      foreground.subscribe((onScreen) => {
        this.onScreen = onScreen;
        if (onScreen || unsentCount > 0) void this.retry();
      }),
    ];
    this.started = true;
    void this.sync();
    return () => {
      this.started = false;
      for (const stop of stops) stop();
      this.stopTimer?.();
      this.running?.abort();
    };
  }

  /** Ends after a run that began no earlier than this call. */
  sync(): Promise<void> {
    return (this.waiting ??= this.inTurn(() => {
      this.waiting = null;
      return this.run();
    }));
  }

  /** Syncs without waiting for a request that hangs. */
  retry(): Promise<void> {
    if (this.link.get() !== 'online') this.running?.abort();
    return this.sync();
  }

  /** Syncs if another call's result hints that the link or the session is not as last seen. */
  hear(result: Result<unknown>): void {
    const link = this.link.get();
    const changed = result.ok
      ? link === 'offline' || !this.file.document.get().account
      : failedAs(result, 'unauthorized') || (failedAs(result, 'offline') && link === 'online');
    if (changed && this.started) void this.sync();
  }

  /** Runs a change of account with no sync under way, which would take it for an ended session. */
  alone<Value>(task: () => Promise<Value>): Promise<Value> {
    this.running?.abort();
    return this.inTurn(task);
  }

  private async run(): Promise<void> {
    const running = (this.running = new AbortController());
    const stored = (await this.file.load()) && (await this.store.save());
    const result = stored ? await this.watchForHang(running.signal) : fail('storage');
    this.running = null;
    this.note(result);

    this.failures = result.ok ? 0 : this.failures + 1;
    const retryMs = result.ok ? gatherMs : firstRetryMs * 2 ** (this.failures - 1);
    const owesEdits = this.store.unsentCount.get() > 0 && !this.file.document.get().expired;
    if (!owesEdits && !this.onScreen) this.stopTimer?.();
    else this.syncAfter(result.ok && !owesEdits ? pullEveryMs : Math.min(retryMs, pullEveryMs));
  }

  private async watchForHang(signal: AbortSignal): Promise<Result<unknown>> {
    const watch = () => this.services.timers.after(hangMs, () => this.link.set('offline'));
    let stopWatching = watch();
    try {
      return await this.exchange.run(signal, () => {
        stopWatching();
        stopWatching = watch();
      });
    } finally {
      stopWatching();
    }
  }

  private note(result: Result<unknown>) {
    const { trouble } = this.file;
    if (failedAs(result, 'cancelled')) return;
    if (failedAs(result, 'storage')) {
      trouble.set(trouble.get() ?? 'failed');
      return;
    }
    if (trouble.get() !== 'set-aside' && this.store.isSaved()) trouble.set(null);
    if (result.ok) this.link.set('online');
    else this.link.set(failedAs(result, 'offline') ? 'offline' : 'server-error');
  }

  private syncAfter(delayMs: number) {
    this.stopTimer?.();
    if (this.started) this.stopTimer = this.services.timers.after(delayMs, () => void this.sync());
  }
}
