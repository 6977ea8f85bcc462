import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { HoursEditor } from '@/components/stores/HoursEditor';
import { useOwnStore } from '@/hooks/stores/useOwnStore';
import { useLocale } from '@/hooks/useLocale';

export default function HoursScreen() {
  const { t } = useLocale();
  const query = useOwnStore();
  return query.data ? (
    <HoursEditor store={query.data} />
  ) : (
    <LoadingScreen title={t('hours.title')} query={query} />
  );
}
