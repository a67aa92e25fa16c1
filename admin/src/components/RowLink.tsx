import { chevronForward } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';

interface Props {
  to: string;
  title: string;
  detail: ReactNode;
  children?: ReactNode;
}

export function RowLink({ to, title, detail, children }: Props) {
  return (
    <li>
      <Link className="row-link" to={to}>
        <div className="row">
          <div className="grow">
            <strong>
              <bdi>{title}</bdi>
            </strong>
            <p className="second small">{detail}</p>
          </div>
          {children}
        </div>
        <Icon icon={chevronForward} />
      </Link>
    </li>
  );
}
