import { HOUSE_IDS } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';

export function WelcomeHero() {
  const { t } = useTranslation();
  const dash = { width: 40, height: 4, borderRadius: 2, backgroundColor: usePalette().brand };
  return (
    <Column align="center" justify="center" gap="lg" style={{ flexGrow: 1, paddingVertical: SPACE.xxl }}>
      <Row gap="sm">
        {HOUSE_IDS.map((houseId) => (
          <HouseEmblem key={houseId} houseId={houseId} size={52} />
        ))}
      </Row>
      <AppText role="heading" variant="display" centered>
        {t('common.appName')}
      </AppText>
      <View style={dash} />
      <AppText variant="heading" centered>
        {t('account.welcome.tagline')}
      </AppText>
      <AppText tone="muted" centered>
        {t('account.welcome.pitch')}
      </AppText>
    </Column>
  );
}
