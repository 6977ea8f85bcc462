import { getAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { sendRequest } from './firebase/sendRequest';

export async function signInWithToken(token: string): Promise<void> {
  await sendRequest(() => signInWithCustomToken(getAuth(), token));
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getAuth());
}

export function watchAuthUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) => onChange(user?.uid ?? null));
}
