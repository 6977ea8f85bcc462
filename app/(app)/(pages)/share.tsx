import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { ShareStore } from '@/components/stores/ShareStore';
import { useOwnStore } from '@/hooks/stores/useOwnStore';
import { useLocale } from '@/hooks/useLocale';

export default function ShareScreen() {
  const { t } = useLocale();
  const query = useOwnStore();
  return query.data ? (
    <ShareStore store={query.data} />
  ) : (
    <LoadingScreen title={t('share.title')} query={query} />
  );
}
