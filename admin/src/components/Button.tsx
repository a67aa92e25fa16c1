import type { ComponentProps } from 'react';
import { Icon } from './Icon';

export interface ButtonLook {
  look?: 'main' | 'plain' | 'quiet' | 'danger';
  icon?: string;
}

interface Props extends ButtonLook, ComponentProps<'button'> {
  /** Ignores presses but, unlike `disabled`, keeps the keyboard's focus. */
  isBusy?: boolean;
}

export function Button({ look = 'plain', icon, isBusy, onClick, children, ...rest }: Props) {
  return (
    <button
      type="button"
      className={`button ${look}`}
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...rest}
    >
      {icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
