import { MissingScreen } from '@/components/frame/MissingScreen';
import { useLocale } from '@/hooks/useLocale';

export default function NotFoundScreen() {
  const { t } = useLocale();
  return <MissingScreen message={t('errors.pageMissing')} />;
}
