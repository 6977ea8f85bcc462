import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useLocale();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.record(error), [crashReporter, error]);
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-gutter py-16">
      <EmptyState
        illustration="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button icon="refresh-cw" label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}
