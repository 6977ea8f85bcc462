import { Stack } from 'expo-router';

import { useStackOptions } from '@/hooks/app/useStackOptions';

export default function SignedOutLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
