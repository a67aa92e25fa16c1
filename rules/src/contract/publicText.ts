import { holdsAccountNumber } from '../fund/accountNumbers';
import { text } from './fields';

const ACCOUNT_NUMBER_REFUSAL =
  'This looks like an account or card number, and would be public for good. Give its last four digits at most.';

/** Text that anyone will be able to read for good. */
export const publicText = (minLength: number, maxLength: number) =>
  text(minLength, maxLength).refine((value) => !holdsAccountNumber(value), ACCOUNT_NUMBER_REFUSAL);
