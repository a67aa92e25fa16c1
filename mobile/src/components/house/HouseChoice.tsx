import type { HouseId } from '@charity/rules/houses';
import type { PresentedPartner } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { tint } from '../../theme/palettes';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { LastDonation, PartnerAbout } from '../transparency/PartnerFacts';
import { HouseEmblem } from './HouseEmblem';

interface Props {
  houseId: HouseId;
  /** Unknown while it loads, and offline. */
  share: number | undefined;
  partner?: PresentedPartner;
  chosen: boolean;
  onPress: () => void;
}

export function HouseChoice({ houseId, share, partner, chosen, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const color = usePalette().houses[houseId];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && { borderColor: color, backgroundColor: tint(color, 0.07) }]}
    >
      <Row gap="md">
        <HouseEmblem houseId={houseId} size={52} />
        <Column fill>
          <AppText variant="heading">{t(`common.houses.${houseId}.name`)}</AppText>
          <AppText variant="small" tone="muted">
            {t(`common.houses.${houseId}.mission`)}
          </AppText>
          <AppText variant="label" color={color} style={styles.share}>
            {t('account.house.share', { share: share === undefined ? '–' : format.share(share) })}
          </AppText>
        </Column>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone="faint"
          color={chosen ? color : undefined}
        />
      </Row>
      {partner && (
        <>
          <Divider />
          <Column gap="xs">
            <AppText variant="label">
              {t('transparency.partners.named', { partner: partner.profile.name })}
            </AppText>
            {chosen && <PartnerAbout profile={partner.profile} />}
            {chosen && <LastDonation {...partner} />}
          </Column>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.lg,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  share: { marginTop: SPACE.xs },
}));
