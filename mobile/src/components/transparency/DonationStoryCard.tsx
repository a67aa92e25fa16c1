import type { PublishedMonth } from '@charity/rules/contract/transparency';
import type { HouseId } from '@charity/rules/houses';
import { houseOutcome } from '@charity/rules/transparency/highlights';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { DARK } from '../../theme/palettes';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { Arch, CardText, DESIGN_WIDTH } from '../activities/storyParts';
import { HouseEmblem } from '../house/HouseEmblem';
import { useMoney } from './useMoney';

interface Props {
  entry: PublishedMonth;
  houseId: HouseId;
  own?: { distanceM: number; points: number };
  /** Where anyone can check it. */
  address: string;
  width: number;
}

/** The largest numerals at which a sum stays on one line inside the arch. */
function amountVariant({ length }: string) {
  if (length <= 7) return 'display';
  return length <= 12 ? 'headline' : 'stat';
}

export function DonationStoryCard({ entry, houseId, own, address, width }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { paid, partners, pointsShare } = houseOutcome(entry, houseId);
  const amount = useMoney(entry.currency)(paid);
  const scale = width / DESIGN_WIDTH;
  const color = DARK.houses[houseId];
  const layer = (top: number, inset: number) => [
    styles.layer,
    { top: top * scale, paddingHorizontal: inset * scale, gap: SPACE.xs * scale },
  ];
  return (
    <ThemeProvider choice="dark">
      <View style={{ width, height: (width * 16) / 9, backgroundColor: DARK.card }}>
        <View style={layer(44, 0)}>
          <Arch size={320 * scale} color={color} />
        </View>
        <View style={[layer(104, 58), { height: 248 * scale }]}>
          <HouseEmblem houseId={houseId} size={52 * scale} />
          <CardText scale={scale} variant="heading" color={color}>
            {t(`common.houses.${houseId}.name`)}
          </CardText>
          <CardText scale={scale} variant="label" tone="muted">
            {format.monthTitle(entry.month)}
          </CardText>
          <CardText scale={scale} variant={amountVariant(amount)}>
            {amount}
          </CardText>
          <CardText scale={scale} variant="label" numberOfLines={3}>
            {t('transparency.news.paidTo', { partner: partners })}
          </CardText>
        </View>
        <View style={[layer(372, 24), { height: 132 * scale }]}>
          <CardText scale={scale} variant="title">
            {t('transparency.news.together', { share: format.share(pointsShare) })}
          </CardText>
          {own && (
            <CardText scale={scale} variant="strong" color={DARK.brand}>
              {t('transparency.news.myMonth', {
                distance: format.distance(own.distanceM),
                points: format.integer(own.points),
              })}
            </CardText>
          )}
        </View>
        <View style={layer(516, 28)}>
          <CardText scale={scale} variant="caption" tone="faint">
            {`${t('common.appName')} · ${t('common.fundWording')}`}
          </CardText>
          <CardText scale={scale} variant="caption">
            {address}
          </CardText>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
