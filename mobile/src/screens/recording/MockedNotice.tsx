import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';

export function MockedNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon="location"
      title={t('recording.mocked.title')}
      message={t('recording.mocked.message')}
    />
  );
}
