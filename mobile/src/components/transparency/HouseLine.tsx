import type { HouseId } from '@charity/rules/houses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Stack';
import { HouseEmblem } from '../house/HouseEmblem';

interface Props {
  houseId: HouseId;
  value: string;
  detail?: string;
  /** At the end of the line. */
  children?: ReactNode;
}

export function HouseLine({ houseId, value, detail, children }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={children ? 'sm' : 'md'}>
      <HouseEmblem houseId={houseId} size={32} />
      <Column fill accessible>
        <Row wrap justify="space-between" style={{ columnGap: SPACE.sm }}>
          <AppText variant="strong">{t(`common.houses.${houseId}.short`)}</AppText>
          <AppText variant="value">{value}</AppText>
        </Row>
        {detail && (
          <AppText variant="small" tone="faint">
            {detail}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}
