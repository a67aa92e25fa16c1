import { addMonths } from '@charity/rules/months';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { GUTTER } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row } from '../common/Stack';

interface Props {
  month: string;
  latest: string;
  onChange: (month: string) => void;
}

export function MonthSelector({ month, latest, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row style={{ marginHorizontal: GUTTER }}>
      <IconButton
        repeatable
        icon="chevron-back-circle-outline"
        label={t('boards.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText role="heading" aria-live="polite" variant="title" centered style={{ flex: 1 }}>
        {useFormat().monthTitle(month)}
      </AppText>
      <IconButton
        repeatable
        icon="chevron-forward-circle-outline"
        label={t('boards.nextMonth')}
        disabled={month >= latest}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
