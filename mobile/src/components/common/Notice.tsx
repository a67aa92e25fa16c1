import type { ReactNode } from 'react';
import { tint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

const ICONS = {
  muted: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  bad: 'alert-circle',
} as const;

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  /** An action under the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'muted', icon = ICONS[tone], title, message, children }: Props) {
  const box = { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: tint(usePalette()[tone]) };
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} gap="sm" align="flex-start" style={box}>
      <Icon name={icon} size={18} tone={tone} />
      <Column fill gap="xs">
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant="small">{message}</AppText>
        {children}
      </Column>
    </Row>
  );
}
