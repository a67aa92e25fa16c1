import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { TYPE } from '../../theme/tokens';
import { AppText } from './AppText';

const lineHeightOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;

it("leaves the line's height to a large figure on Android, where its small unit's would win", () => {
  render(
    <AppText variant="hero">
      3.20 <AppText variant="stat">km</AppText>
    </AppText>,
  );
  expect(lineHeightOf('3.20 km')).toBe(TYPE.hero.lineHeight);
  expect(lineHeightOf('km')).toBe(Platform.OS === 'android' ? undefined : TYPE.stat.lineHeight);
});
