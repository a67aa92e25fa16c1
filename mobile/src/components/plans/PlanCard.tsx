import type { SupportPlanId } from '@charity/rules/contract/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const FEATURES = {
  essentiel: ['support'],
  solidaire: ['programs', 'share', 'direct'],
} as const;

interface Props {
  planId: SupportPlanId;
  /** Left out where nothing can be bought. */
  price?: string;
  bonusPct: number;
  isCurrent: boolean;
  children?: ReactNode;
}

export function PlanCard({ planId, price, bonusPct, isCurrent, children }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const features: string[] = FEATURES[planId].map((feature) => t(`plans.features.${feature}`));
  if (bonusPct > 0) features.push(t('plans.features.bonus', { percent: bonusPct }));
  return (
    <Card testID={`plan-${planId}`} style={isCurrent && { borderColor: palette.accent }}>
      <Column>
        <Row gap="sm" justify="space-between">
          <AppText role="heading" variant="title">
            {t(`common.plans.${planId}`)}
          </AppText>
          {isCurrent && <Badge icon="checkmark" label={t('plans.current')} />}
        </Row>
        {price && (
          <Row gap="xs" align="baseline" wrap>
            <AppText variant="figure">{price}</AppText>
            <AppText variant="small" tone="muted">
              {t('plans.perMonth')}
            </AppText>
          </Row>
        )}
      </Column>
      <Column gap="sm">
        {features.map((feature) => (
          <Row key={feature} gap="sm" align="flex-start">
            <Icon name="checkmark" tone="accent" />
            <AppText style={{ flex: 1 }}>{feature}</AppText>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}
