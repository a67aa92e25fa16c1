import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import type { IconName } from '../common/Icon';
import { SettingsRow } from '../common/Settings';
import { ChoiceList, type ChoiceProps } from './ChoiceList';

interface Props<Value> extends ChoiceProps<Value> {
  icon: IconName;
  /** Under the label; the chosen option's own label unless given. */
  hint?: string;
  /** Above the options. */
  message?: string;
  children?: ReactNode;
}

/** A settings row that opens its options in a dialog. */
export function ChoiceRow<Value extends string>({ icon, hint, message, children, ...choice }: Props<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={choice.label}
        hint={hint ?? chosen?.label}
        onPress={() => setOpen(true)}
      >
        {children}
      </SettingsRow>
      {open && (
        <Dialog title={choice.label} message={message} onClose={close}>
          <ChoiceList
            {...choice}
            onChange={(value) => {
              close();
              choice.onChange(value);
            }}
          />
          <Button label={t('common.cancel')} look="secondary" onPress={close} />
        </Dialog>
      )}
    </>
  );
}
