import type { ProgramLevel, ProgramSummary } from '@charity/rules/contract/programs';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, IconDisc, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { ProgramProgress } from './ProgramProgress';

/** A newer server may add a level. */
const ICONS: Partial<Record<ProgramLevel, IconName>> = {
  beginner: 'footsteps-outline',
  '5k': 'flag-outline',
  '10k': 'speedometer-outline',
  half: 'medal-outline',
  marathon: 'trophy-outline',
  ramadan: 'moon-outline',
};

interface Props {
  program: ProgramSummary;
  locked: boolean;
  onPress: () => void;
}

export function ProgramCard({ program: { title, level, weeks, progress }, locked, onPress }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Card testID="program" onPress={onPress} style={{ padding: SPACE.lg }}>
      <Row gap="md">
        <IconDisc name={ICONS[level] ?? 'barbell-outline'} size={44} tone={locked ? 'faint' : 'accent'} />
        <Column fill>
          <AppText variant="heading">{title[language]}</AppText>
          <AppText variant="small" tone="faint">
            {t(`programs.levels.${level}`)} · {t('programs.weeks', { count: weeks })}
          </AppText>
        </Column>
        {locked ? (
          <Column accessible role="img" aria-label={t('programs.locked')}>
            <Icon name="lock-closed" tone="faint" />
          </Column>
        ) : (
          <Icon name="chevron-forward" size={18} tone="faint" />
        )}
      </Row>
      {progress && <ProgramProgress {...progress} />}
    </Card>
  );
}
