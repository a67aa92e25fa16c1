import { useEffect } from 'react';
import { nameOperator } from '../i18n/i18n';
import { useFeatures } from '../queries/features';

/** Fills `{{operator}}` in every text, once the server has given a name. */
export function useOperatorName(): void {
  const name = useFeatures()?.operatorName;
  useEffect(() => {
    if (name) nameOperator(name);
  }, [name]);
}
