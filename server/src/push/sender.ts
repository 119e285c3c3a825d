import type { PushData } from '@grocery/core/wire/push';

export interface PushMessage {
  notificationId: string;
  token: string;
  title: string;
  body: string;
  data: PushData;
  /** A phone that is off until then never gets it. */
  expiresAt: Date;
}

export type PushOutcome =
  /** With a ticket, a receipt will say more. */
  | { type: 'sent'; ticket: string | null }
  | { type: 'dead-token' }
  /** `unknown`: the service may have taken the message. A reason is a code, safe to log. */
  | { type: 'failed' | 'unknown'; reason: string };

export interface PushSender {
  /** Gives each message's outcome, by its `notificationId`. It does not throw. */
  send: (messages: readonly PushMessage[]) => Promise<Map<string, PushOutcome>>;
  /** By ticket, the receipts that can be had now. It does not throw. */
  receipts: (tickets: readonly string[]) => Promise<Map<string, PushOutcome>>;
}
