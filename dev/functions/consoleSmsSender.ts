import type { SmsSender } from '@/functions';

export const consoleSmsSender: SmsSender = {
  async send({ to, text }) {
    console.log(`[thaila] SMS to ${to}: ${text}`);
  },
};
