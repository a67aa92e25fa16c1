import type { Partner } from '@charity/rules/fund/statement';
import type { HouseId } from '@charity/rules/houses';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';

interface Props {
  houseId: HouseId;
  partner: Partner;
  title: string;
  details: string[];
  onOpenWebsite: (url: string) => void;
}

export function PartnerHeading({
  houseId,
  partner: { name, website },
  title,
  details,
  onOpenWebsite,
}: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <HouseEmblem houseId={houseId} size={40} />
      <Column fill>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="small" tone="faint">
            {detail}
          </AppText>
        ))}
      </Column>
      {website && (
        <IconButton
          role="link"
          icon="open-outline"
          tone="accent"
          label={t('transparency.website', { partner: name })}
          onPress={() => onOpenWebsite(website)}
        />
      )}
    </Row>
  );
}
