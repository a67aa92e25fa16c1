import type { HouseId } from '@charity/rules/houses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '../../i18n/useFormat';
import type { ShownActivity } from '../../services/sync/localView';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { DOORWAY, HouseEmblem } from '../house/HouseEmblem';

const NARROW_WIDTH = 375;
const EMBLEM_SIZE = 56;
const ECHO_SCALES = [1.45, 2, 2.65];
const ART_SIZE = 3 * EMBLEM_SIZE;

/** The House's doorway, echoing outward. */
function EchoedEmblem({ houseId }: { houseId: HouseId }) {
  const color = usePalette().houses[houseId];
  return (
    <View aria-hidden>
      <Svg width={ART_SIZE} height={ART_SIZE} viewBox="-72 -72 144 144" style={styles.echoes}>
        {ECHO_SCALES.map((scale) => (
          <Path
            key={scale}
            d={DOORWAY}
            transform={`translate(0 3) scale(${scale}) translate(-24 -27)`}
            fill={color}
            opacity={0.08}
          />
        ))}
      </Svg>
      <HouseEmblem houseId={houseId} size={EMBLEM_SIZE} />
    </View>
  );
}

interface Props {
  activity: ShownActivity;
  /** On Finish, where it leads the screen. */
  large?: boolean;
  badges: ReactNode;
  /** The House's share. */
  children: ReactNode;
}

/** What an activity earned, and for whom. */
export function RewardCard({ activity, large, badges, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, houseIdAtTime, zeroReason, voidNote } = activity;
  const color = usePalette().houses[houseIdAtTime];
  const fitsLarge = points < (useWindowDimensions().width < NARROW_WIDTH ? 100 : 1000);
  return (
    <Card flush testID="reward">
      <Column gap="md" style={[styles.top, { backgroundColor: tint(color, 0.1) }]}>
        <Row gap="md" style={styles.reversed}>
          <EchoedEmblem houseId={houseIdAtTime} />
          <Column fill accessible>
            <AppText
              variant={large && fitsLarge ? 'timer' : 'display'}
              tone="faint"
              color={points > 0 ? color : undefined}
            >
              {(points > 0 ? '+' : '') + format.integer(points)}
            </AppText>
            <AppText variant="heading">
              {t('activities.pointsFor', { count: points, house: t(`common.houses.${houseIdAtTime}.name`) })}
            </AppText>
          </Column>
        </Row>
        {zeroReason && (
          <AppText tone="muted">{t(`activities.zero.${zeroReason}`, { note: voidNote })}</AppText>
        )}
        {badges}
      </Column>
      <View style={styles.bottom}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.lg, overflow: 'hidden' },
  // The emblem is drawn first, so that its echoes lie under the text.
  reversed: { flexDirection: 'row-reverse' },
  echoes: { position: 'absolute', top: -EMBLEM_SIZE, left: -EMBLEM_SIZE },
  bottom: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
});
