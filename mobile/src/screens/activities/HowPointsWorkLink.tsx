import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { SPACE } from '../../theme/tokens';

/** For the foot of a card. */
export function HowPointsWorkLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('activities.how.title')}
      icon="help-circle-outline"
      look="text"
      size="small"
      style={{ marginTop: -SPACE.xs, marginBottom: -SPACE.md }}
      onPress={() => navigation.navigate('HowPointsWork')}
    />
  );
}
