import { unlocksPrograms } from '@charity/rules/plans';
import { useMe } from '../queries/me';
import { usePlanStatus } from '../queries/plans';
import { useNow } from './useNow';

export function useProgramsUnlocked(): boolean {
  const me = useMe();
  return unlocksPrograms(usePlanStatus().data ?? me, useNow(60_000));
}
