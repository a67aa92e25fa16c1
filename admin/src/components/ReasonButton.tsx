import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useKeptForm } from '../hooks/useKeptForm';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './form/fields';
import { Form } from './form/Form';

interface Props {
  formKey: string;
  label: string;
  question: string;
  confirmLabel: string;
  isDestructive?: boolean;
  field: { label: string; hint: string; schema: z.ZodType<string, string> };
  action: (reason: string) => Promise<unknown>;
  children: ReactNode;
}

/** A button for an act that has to be explained in writing. */
export function ReasonButton(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button look="quiet" onClick={() => setIsOpen(true)}>
        {props.label}
      </Button>
      {isOpen && <ReasonDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ReasonDialog({
  formKey,
  question,
  confirmLabel,
  isDestructive,
  field,
  action,
  children,
  onClose,
}: Omit<Props, 'label'> & { onClose: () => void }) {
  const { control, status } = useKeptForm({
    key: formKey,
    label: question,
    saved: { reason: '' },
    schema: z.object({ reason: field.schema }),
    save: ({ reason }) => action(reason),
    onSaved: onClose,
  });
  return (
    <Dialog title={question} onClose={onClose}>
      {children}
      <Form status={status} submitLabel={confirmLabel} look={isDestructive ? 'danger' : 'main'}>
        <TextField control={control} name="reason" label={field.label} hint={field.hint} rows={3} />
      </Form>
    </Dialog>
  );
}
