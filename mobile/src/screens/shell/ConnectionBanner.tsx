import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Stack';
import { useOnline } from '../../hooks/useOnline';
import { usePendingCount } from '../../hooks/usePendingCount';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTER, RADIUS, SPACE } from '../../theme/tokens';

export function ConnectionBanner({ pendingCount = 0 }: { pendingCount?: number }) {
  const { t } = useTranslation();
  const { caution } = usePalette();
  if (useOnline()) return null;
  const strip = {
    marginHorizontal: GUTTER,
    marginVertical: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: tint(caution),
  };
  return (
    <Row role="status" gap="sm" justify="center" style={strip}>
      <Icon name="cloud-offline" size={14} tone="caution" />
      <AppText variant="caption" tone="caution" style={{ flexShrink: 1 }}>
        {pendingCount > 0 ? t('common.offlinePending', { count: pendingCount }) : t('common.offline')}
      </AppText>
    </Row>
  );
}

export function AccountConnectionBanner() {
  return <ConnectionBanner pendingCount={usePendingCount()} />;
}
