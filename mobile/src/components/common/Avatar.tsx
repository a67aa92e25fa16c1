import type { PublicUser } from '@charity/rules/contract/fields';
import { initialOf } from '@charity/rules/names';
import { Image, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../config/server';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  user: PublicUser;
  size: number;
  /** In place of the user's own photo; null for none. */
  uri?: string | null;
}

/** The photo over an initial in the House's colour, which shows while it loads and when there is none. */
export function Avatar({ user, size, uri = user.avatarUrl && SERVER_URL + user.avatarUrl }: Props) {
  const palette = usePalette();
  const ink = user.houseId ? palette.houses[user.houseId] : palette.muted;
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(ink) };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {user.isAnonymous ? (
        <Icon name="person" size={size / 2} color={ink} />
      ) : (
        <AppText
          variant={size > 60 ? 'headline' : size > 40 ? 'title' : 'strong'}
          color={ink}
          allowFontScaling={false}
        >
          {initialOf(user.displayName)}
        </AppText>
      )}
      {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
