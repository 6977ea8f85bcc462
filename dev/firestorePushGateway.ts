import { getAuth, onAuthStateChanged } from 'firebase/auth';
import { collection, getFirestore, onSnapshot, query, where } from 'firebase/firestore';

import { pushMessageSchema } from '@/domain/orders/notification';
import type { PushGateway } from '@/services/adapters';

/** Delivers the signed-in user's new notification requests in-process. */
export const firestorePushGateway: PushGateway = {
  // Messages are addressed by user id here, so the token is not needed.
  register: () => Promise.resolve(),

  onMessage(handler) {
    const subscribedAt = Date.now();
    let stopListening: (() => void) | undefined;
    const stopWatchingAuth = onAuthStateChanged(getAuth(), (user) => {
      stopListening?.();
      if (!user) return;
      const requests = query(
        collection(getFirestore(), 'notificationRequests'),
        where('recipientId', '==', user.uid),
        where('createdAt', '>=', subscribedAt),
      );
      stopListening = onSnapshot(requests, {
        next(snapshot) {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'added') handler(pushMessageSchema.parse(change.doc.data()));
          }
        },
        error: (error) => console.warn('The notification listener stopped:', error.code),
      });
    });
    return () => {
      stopWatchingAuth();
      stopListening?.();
    };
  },
};
