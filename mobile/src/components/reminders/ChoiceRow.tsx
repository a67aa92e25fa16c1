import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import type { IconName } from '../common/Icon';
import { SettingsRow } from '../common/Settings';
import { ChoiceList, type ChoiceProps } from './ChoiceList';

interface Props<Value> extends ChoiceProps<Value> {
  icon: IconName;
  /** Above the options. */
  message?: string;
}

/** A settings row that opens its options in a dialog. */
export function ChoiceRow<Value extends string | number>({ icon, message, ...choice }: Props<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <SettingsRow icon={icon} label={choice.label} hint={chosen?.label} onPress={() => setOpen(true)} />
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
