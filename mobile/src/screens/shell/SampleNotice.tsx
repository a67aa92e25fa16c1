import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useFeatures } from '../../queries/features';

/** On the demo's screens that could pass for real donations. */
export function SampleNotice() {
  const { t } = useTranslation();
  return useFeatures()?.sampleData && <Notice icon="flask" message={t('home.sample')} />;
}
