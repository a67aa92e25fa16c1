import type { PublicUser } from '@charity/rules/contract/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../common/Touchable';

interface Props {
  user: PublicUser;
  /** Left out for the reader's own row. */
  onChoose?: (user: PublicUser) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens a runner's options. There are none for a runner who is not named. */
export function RunnerTouchable({ user, onChoose, ...frame }: Props) {
  const { t } = useTranslation();
  if (!onChoose || user.isAnonymous) return <View accessible {...frame} />;
  return <Touchable accessibilityHint={t('social.optionsHint')} onPress={() => onChoose(user)} {...frame} />;
}
