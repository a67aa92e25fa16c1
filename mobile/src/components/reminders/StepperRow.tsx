import type { ComponentProps } from 'react';
import type { IconName } from '../common/Icon';
import { SettingsRow } from '../common/Settings';
import { Stepper } from './Stepper';

/** A settings row with a number of minutes under it. */
export function StepperRow({
  icon,
  hint,
  ...stepper
}: ComponentProps<typeof Stepper> & { icon: IconName; hint?: string }) {
  return (
    <SettingsRow icon={icon} label={stepper.label} hint={hint}>
      <Stepper {...stepper} />
    </SettingsRow>
  );
}
