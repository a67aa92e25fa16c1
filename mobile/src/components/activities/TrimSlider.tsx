import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { usePalette } from '../../theme/ThemeProvider';
import { TARGET } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Column, Row } from '../common/Stack';

const SLIDE_STEP_M = 10;
const BUTTON_STEP_M = 50;
const ARROWS = {
  start: { less: 'chevron-back-circle-outline', more: 'chevron-forward-circle-outline' },
  end: { less: 'chevron-forward-circle-outline', more: 'chevron-back-circle-outline' },
} as const;

interface Props {
  end: 'start' | 'end';
  cutM: number;
  mostM: number;
  wholeM: number;
  onChange: (cutM: number) => void;
}

/** The track stands for the whole activity; its orange part is what this cut leaves. */
export function TrimSlider({ end, cutM, mostM, wholeM, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const format = useFormat();
  const change = (metres: number) => onChange(Math.max(0, Math.min(Math.round(metres), mostM)));
  const trackM = Math.ceil(wholeM / SLIDE_STEP_M) * SLIDE_STEP_M;
  // The slider's own `inverted` is not drawn inverted in a browser.
  const mirrored = (metres: number) => (end === 'start' ? metres : trackM - metres);
  const side =
    end === 'start'
      ? {
          upperLimit: Math.max(mostM, 1),
          minimumTrackTintColor: palette.insetStrong,
          maximumTrackTintColor: palette.brand,
        }
      : {
          lowerLimit: mirrored(Math.max(mostM, 1)),
          minimumTrackTintColor: palette.brand,
          maximumTrackTintColor: palette.insetStrong,
        };
  return (
    <Column>
      <Row accessible gap="sm" justify="space-between">
        <AppText variant="strong">{t(`activities.trim.${end}.label`)}</AppText>
        <AppText aria-live="polite" variant="value" tone={cutM > 0 ? 'accent' : 'faint'}>
          {format.distance(cutM)}
        </AppText>
      </Row>
      <Row gap="xs" style={end === 'end' && { flexDirection: 'row-reverse' }}>
        <IconButton
          repeatable
          icon={ARROWS[end].less}
          label={t(`activities.trim.${end}.less`)}
          disabled={cutM <= 0}
          onPress={() => change(cutM - BUTTON_STEP_M)}
        />
        {/* In a browser the slider takes no keys, so there the buttons stand in for it. */}
        <View aria-hidden={Platform.OS === 'web'} style={{ flex: 1 }}>
          <Slider
            tapToSeek
            testID={`trim-${end}`}
            accessibilityLabel={t(`activities.trim.${end}.label`)}
            value={mirrored(cutM)}
            maximumValue={trackM}
            step={SLIDE_STEP_M}
            {...side}
            thumbTintColor={palette.accent}
            thumbSize={28}
            style={{ height: TARGET }}
            onValueChange={(metres) => change(mirrored(metres))}
          />
        </View>
        <IconButton
          repeatable
          icon={ARROWS[end].more}
          label={t(`activities.trim.${end}.more`)}
          disabled={cutM >= mostM}
          onPress={() => change(cutM + BUTTON_STEP_M)}
        />
      </Row>
    </Column>
  );
}
