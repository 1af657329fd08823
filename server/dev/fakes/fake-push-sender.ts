import type { Logger } from 'pino';
import type { PushMessage, PushSender } from '../../src/adapters/push-sender/push-sender.ts';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(logger: Logger): FakePushSender {
  const sentMessages: PushMessage[] = [];

  return {
    sentMessages,
    async sendPush(message) {
      sentMessages.push(message);
      logger.info({ platform: message.platform, data: message.data }, `Push: ${message.title}. ${message.body}`);
      return 'sent';
    },
  };
}
