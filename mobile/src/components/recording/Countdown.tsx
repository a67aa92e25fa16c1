import { useTranslation } from 'react-i18next';
import { GUTTER } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';

export function Countdown({ seconds, onCancel }: { seconds: number; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Column fill style={{ padding: GUTTER }}>
      <Column fill align="center" justify="center">
        <AppText variant="title">{t('recording.getReady')}</AppText>
        <AppText variant="countdown" tone="accent" aria-live="assertive">
          {seconds}
        </AppText>
      </Column>
      <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />
    </Column>
  );
}
