import { pushDataSchema, type PushData } from '@grocery/core/wire/push';
import { z } from 'zod';
import { Observable } from '../src/data/observable';
import type { Push, PushPermission } from '../src/device/push-port';
import type { Services } from '../src/services';

const pollMs = 1000;
const storageKey = 'logged-push';

const phoneSchema = z.object({
  permission: z.enum(['unasked', 'denied', 'granted']),
  token: z.string().nullable(),
  clearedIds: z.array(z.int()),
});
type Phone = z.infer<typeof phoneSchema>;

const noticeSchema = z.object({
  id: z.int(),
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});
type Notice = z.infer<typeof noticeSchema>;
const logSchema = z.object({ pushes: z.array(noticeSchema) });

/** Stands in for a phone's notifications: it fetches the pushes that the development server logs. */
export function loggedPush(
  serverUrl: string,
  { storage, timers, newId }: Pick<Services, 'storage' | 'timers' | 'newId'>,
) {
  const notices = new Observable<Notice[]>([]);
  /** While the system's question is open, what takes her answer. */
  const question = new Observable<((answer: Phone['permission']) => void) | null>(null);
  let open: ((data: PushData) => void) | undefined;
  let tappedEarly: PushData | undefined;

  const stored = storage
    .getItem(storageKey)
    .then((text): Phone =>
      text
        ? phoneSchema.parse(JSON.parse(text))
        : { permission: 'unasked', token: null, clearedIds: [] },
    );
  async function change(changes: Partial<Phone>) {
    await storage.setItem(storageKey, JSON.stringify(Object.assign(await stored, changes)));
  }

  async function ask(): Promise<PushPermission> {
    const permission = await new Promise<Phone['permission']>((answer) => question.set(answer));
    question.set(null);
    await change({ permission });
    return permission;
  }

  async function readLog() {
    const phone = await stored;
    if (phone.permission !== 'granted' || phone.token === null) return;
    const reply = await fetch(`${serverUrl}/dev/pushes?token=${encodeURIComponent(phone.token)}`);
    const { pushes } = logSchema.parse(await reply.json());
    const uncleared = pushes.filter(({ id }) => !phone.clearedIds.includes(id));
    if (uncleared.at(-1)?.id !== notices.get().at(-1)?.id) notices.set(uncleared);
  }
  function poll() {
    // With the server down, there is just no push.
    const again = () => timers.after(pollMs, poll);
    readLog().then(again, again);
  }
  poll();

  async function clear({ id }: Notice) {
    notices.set(notices.get().filter((notice) => notice.id !== id));
    await change({ clearedIds: [...(await stored).clearedIds, id] });
  }

  function tap(notice: Notice) {
    void clear(notice);
    if (open) open(notice.data);
    else tappedEarly = notice.data;
  }

  async function getOrCreateToken(): Promise<string> {
    const phone = await stored;
    const token = (phone.token ??= `ExponentPushToken[${newId()}]`);
    await change({ token });
    return token;
  }

  async function unregisterDevice(): Promise<void> {
    if ((await stored).token === null) return;
    await change({ token: null });
    notices.set([]);
  }

  const push: Push = {
    nameChannel: () => Promise.resolve(),
    permission: async () => (await stored).permission,
    ask,
    async openSettings() {
      await ask();
    },
    token: getOrCreateToken,
    onTokenChange: () => () => undefined,
    unregisterDevice,
    onArrive: notices.subscribe,
    onOpen(listener) {
      open = listener;
      if (tappedEarly) listener(tappedEarly);
      tappedEarly = undefined;
      return () => (open = undefined);
    },
  };

  return { push, notices, question, tap, clear };
}

export type LoggedPush = ReturnType<typeof loggedPush>;
