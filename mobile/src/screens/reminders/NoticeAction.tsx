import type { ComponentProps } from 'react';
import { Button } from '../../components/common/Button';
import { SPACE } from '../../theme/tokens';

/** A button under a notice's text. */
export function NoticeAction(props: ComponentProps<typeof Button>) {
  return (
    <Button
      look="outline"
      size="small"
      style={{ marginTop: SPACE.sm, marginRight: SPACE.sm, flexShrink: 1 }}
      {...props}
    />
  );
}
