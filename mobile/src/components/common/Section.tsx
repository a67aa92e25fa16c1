import type { ReactNode } from 'react';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

/** A label in capitals over its content, with room for a link on the right. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="sm" style={{ marginTop: action ? 0 : SPACE.sm }}>
      <Row justify="space-between">
        <AppText role="heading" variant="section" tone="faint" style={{ flexShrink: 1 }}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}
