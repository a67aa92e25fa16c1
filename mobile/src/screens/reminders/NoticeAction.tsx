import type { ComponentProps } from 'react';
import { Button } from '../../components/common/Button';

/** A button under a notice's text, no wider than its label. */
export function NoticeAction(props: ComponentProps<typeof Button>) {
  return (
    <Button look="outline" size="small" style={{ alignSelf: 'flex-start', maxWidth: '100%' }} {...props} />
  );
}
