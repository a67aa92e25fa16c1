import type { HouseId } from '@charity/rules/houses';
import type { PresentedPartner } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Card, Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { LastDonation, PartnerAbout } from './PartnerFacts';
import { PartnerHeading } from './PartnerHeading';

interface Props {
  houseId: HouseId;
  partner: PresentedPartner;
  onOpenMonth: (month: string) => void;
  onOpenWebsite: (url: string) => void;
}

export function PartnerCard({ houseId, partner, onOpenMonth, onOpenWebsite }: Props) {
  const { t } = useTranslation();
  const { profile, lastDonation } = partner;
  return (
    <Card flush testID={`partner-${houseId}`}>
      <Column gap="sm" style={styles.about}>
        <PartnerHeading
          houseId={houseId}
          partner={profile}
          title={profile.name}
          details={[t(`common.houses.${houseId}.name`)]}
          onOpenWebsite={onOpenWebsite}
        />
        <PartnerAbout profile={profile} />
      </Column>
      {lastDonation && (
        <>
          <Divider />
          <Touchable style={styles.donation} onPress={() => onOpenMonth(lastDonation.month)}>
            <Column fill>
              <LastDonation {...partner} />
            </Column>
            <Icon name="chevron-forward" size={16} tone="faint" />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  about: { padding: SPACE.xl },
  donation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
  },
});
