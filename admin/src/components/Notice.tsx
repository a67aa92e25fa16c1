import {
  alertCircleOutline,
  checkmarkCircleOutline,
  informationCircleOutline,
  warningOutline,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

const ICONS = {
  info: informationCircleOutline,
  good: checkmarkCircleOutline,
  caution: warningOutline,
  bad: alertCircleOutline,
};
const ROLES = { info: undefined, good: 'status', caution: undefined, bad: 'alert' };

interface Props {
  tone?: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = 'info', action, children }: Props) {
  return (
    <div className={`notice tone-${tone}`} role={ROLES[tone]}>
      <Icon icon={ICONS[tone]} />
      <div>{children}</div>
      {action}
    </div>
  );
}
