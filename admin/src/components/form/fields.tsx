import type { Currency } from '@charity/rules/fund/money';
import { parseAmount } from '@charity/rules/fund/typedNumbers';
import { useId, type ComponentProps, type ReactNode } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { moneyIn } from '../../utils/words';

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: ReactNode;
}

function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const input = { ...field, id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-notes` };
  const frame = (element: ReactNode) => (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {element}
      <div id={`${id}-notes`} className="small">
        {error && (
          <p className="error" role="alert">
            {error}
          </p>
        )}
        {hint && <p className="second">{hint}</p>}
      </div>
    </div>
  );
  return { input, frame };
}

interface TextProps extends Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'lang'
> {
  /** Shown at the end of the field, such as "%". */
  unit?: string;
  /** Makes it a text area. */
  rows?: number;
}

export function TextField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & TextProps) {
  const { control, name, label, hint, unit, rows, ...attributes } = props;
  const { input, frame } = useField(props);
  if (rows) return frame(<textarea dir="auto" rows={rows} lang={attributes.lang} {...input} />);
  return frame(
    <div className="with-unit">
      <input dir="auto" autoComplete="off" {...attributes} {...input} />
      {unit && <span>{unit}</span>}
    </div>,
  );
}

/** Says back how the typed amount was read, so that a slipped comma is seen before it is saved. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  hint,
  ...props
}: FieldProps<Values, Output> & { currency: Currency }) {
  const parsed = parseAmount(useWatch({ control: props.control, name: props.name }), currency);
  const reading = parsed.ok && <strong>Read as {moneyIn(currency)(parsed.value)}. </strong>;
  return (
    <TextField
      {...props}
      inputMode="decimal"
      unit={currency}
      hint={
        <>
          {reading}
          {hint}
        </>
      }
    />
  );
}

export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: [value: string, label: string][] },
) {
  const { input, frame } = useField(props);
  return frame(
    <select {...input}>
      {props.options.map(([value, label]) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>,
  );
}
