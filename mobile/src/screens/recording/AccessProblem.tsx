import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import type { LocationAccess } from '../../services/recording/locationFix';
import { openLocationSettings } from '../../services/recording/locationSource';
import { SPACE } from '../../theme/tokens';

interface Props {
  access: Exclude<LocationAccess, 'granted'>;
  onAskAgain: () => void;
}

export function AccessProblem({ access, onAskAgain }: Props) {
  const { t } = useTranslation();
  const openSettings = openLocationSettings;
  const remedy = t(openSettings ? `recording.access.${access}.remedy` : 'recording.access.browserRemedy');
  return (
    <Notice
      tone="caution"
      icon="location"
      title={t(`recording.access.${access}.title`)}
      message={`${t(`recording.access.${access}.why`)} ${remedy}`}
    >
      <Row wrap gap="sm" style={{ marginTop: SPACE.xs }}>
        {openSettings && (
          <Button
            size="small"
            label={t('recording.access.openSettings')}
            onPress={() => void openSettings(access).catch(showError)}
          />
        )}
        <Button size="small" look="outline" label={t('common.retry')} onPress={onAskAgain} />
      </Row>
    </Notice>
  );
}
