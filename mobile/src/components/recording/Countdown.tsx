import { useTranslation } from 'react-i18next';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTER, RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Stack';

export function Countdown({ seconds, onCancel }: { seconds: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const stage = { borderRadius: RADIUS.xl, backgroundColor: usePalette().brand };
  return (
    <Column fill gap="lg" style={{ paddingHorizontal: GUTTER, paddingBottom: SPACE.md }}>
      <Column fill align="center" justify="center" style={stage}>
        <AppText variant="title" tone="onBrand">
          {t('live.getReady')}
        </AppText>
        <AppText variant="countdown" tone="onBrand" aria-live="assertive">
          {seconds}
        </AppText>
      </Column>
      <Button label={t('common.cancel')} look="secondary" onPress={onCancel} />
    </Column>
  );
}
