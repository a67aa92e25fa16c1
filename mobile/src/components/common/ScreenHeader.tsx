import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE, TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Stack';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen: a large title on the left, and no way back. */
  tab?: boolean;
  right?: ReactNode;
}

/** Goes back, or to the first screen when a link opened this one. */
export function useGoBack(): () => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback(() => {
    const [first] = navigation.getState().routeNames;
    if (navigation.canGoBack() || !first) navigation.goBack();
    else navigation.reset({ routes: [{ name: first }] });
  }, [navigation]);
}

function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={useGoBack()} />;
}

export function ScreenHeader({ title, subtitle, tab, right }: HeaderProps) {
  return (
    <Row style={[styles.bar, tab && styles.tabBar]}>
      {!tab && <BackButton />}
      <Column fill>
        <AppText role="heading" variant={tab ? 'headline' : 'heading'} centered={!tab} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant={tab ? 'small' : 'caption'} tone="faint" centered={!tab} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      <View style={styles.slot}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: SPACE.sm },
  tabBar: { paddingLeft: GUTTER, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  slot: { minWidth: TARGET, flexDirection: 'row' },
});
