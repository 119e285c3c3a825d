import { setTimeout as sleep } from 'node:timers/promises';
import { pushChannelId } from '@grocery/core/wire/push';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';
import { outcomeOfError, outcomeOfResult, tokensByProject } from './expo-replies';
import type { PushMessage, PushOutcome, PushSender } from './sender';

/** 500 a second, under Expo's limit of 600. */
const paceMsPerMessage = 2;

interface Options {
  /** For a project that has turned on Expo's enhanced push security. */
  expoAccessToken?: string;
  timeoutMs?: number;
}

function toExpo({ token, title, body, data, expiresAt }: PushMessage): ExpoPushMessage {
  const expiration = Math.floor(expiresAt.getTime() / 1000);
  // At normal priority, a sleeping Android phone holds the message back.
  return { to: token, title, body, data, expiration, priority: 'high', channelId: pushChannelId };
}

export async function expoSender({
  expoAccessToken,
  timeoutMs = 15_000,
}: Options): Promise<PushSender> {
  // The SDK reads EXPO_BASE_URL as it loads, which must be after `.env` is read.
  const { Expo } = await import('expo-server-sdk');
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken: expoAccessToken, httpAgent });

  async function request(batch: PushMessage[], outcomes: Map<string, PushOutcome>): Promise<void> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(batch.map(toExpo));
      batch.forEach(({ notificationId }, at) =>
        outcomes.set(notificationId, outcomeOfResult(tickets[at])),
      );
    } catch (error) {
      const outcome = outcomeOfError(error);
      for (const { notificationId } of batch) outcomes.set(notificationId, outcome);
      for (const tokens of tokensByProject(error)) {
        const part = batch.filter(({ token }) => tokens.includes(token));
        if (part.length > 0 && part.length < batch.length) await request(part, outcomes);
      }
    }
  }

  return {
    async send(messages) {
      const outcomes = new Map<string, PushOutcome>();
      const waiting: PushMessage[] = [];
      for (const message of messages) {
        if (Expo.isExpoPushToken(message.token)) waiting.push(message);
        else outcomes.set(message.notificationId, { type: 'dead-token' });
      }
      const requests: Promise<void>[] = [];
      while (waiting.length > 0) {
        const batch = waiting.splice(0, Expo.pushNotificationChunkSizeLimit);
        // Waiting first keeps the pace also among instances that take turns.
        await sleep(batch.length * paceMsPerMessage);
        requests.push(request(batch, outcomes));
      }
      await Promise.all(requests);
      return outcomes;
    },

    async receipts(tickets) {
      const replies = await Promise.allSettled(
        expo
          .chunkPushNotificationReceiptIds([...tickets])
          .map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
      );
      const receipts = replies.flatMap((reply) =>
        reply.status === 'fulfilled' ? Object.entries(reply.value) : [],
      );
      return new Map(receipts.map(([ticket, receipt]) => [ticket, outcomeOfResult(receipt)]));
    },
  };
}
