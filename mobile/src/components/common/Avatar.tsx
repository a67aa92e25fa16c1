import type { PublicUser } from '@charity/rules/contract/fields';
import { Image, StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../config/server';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { AppText } from './AppText';

/** The photo over an initial in the House's colour, which shows while it loads and when there is none. */
export function Avatar({ user, size }: { user: PublicUser; size: number }) {
  const palette = usePalette();
  const ink = user.houseId ? palette.houses[user.houseId] : palette.muted;
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(ink) };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      <AppText
        variant={size > 60 ? 'headline' : size > 40 ? 'title' : 'strong'}
        color={ink}
        allowFontScaling={false}
      >
        {[...user.displayName][0]?.toUpperCase()}
      </AppText>
      {user.avatarUrl && (
        <Image source={{ uri: SERVER_URL + user.avatarUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
