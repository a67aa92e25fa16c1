import { Link, type LinkProps } from 'react-router';
import type { ButtonLook } from './Button';
import { Icon } from './Icon';

export function LinkButton({ look = 'plain', icon, children, ...rest }: ButtonLook & LinkProps) {
  return (
    <Link className={`button ${look}`} {...rest}>
      {icon && <Icon icon={icon} />}
      {children}
    </Link>
  );
}
