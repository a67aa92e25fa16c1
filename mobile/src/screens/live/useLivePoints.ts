import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useQueue } from '../../hooks/useQueue';
import { scoringBasisQuery } from '../../queries/points';
import type { RecordingSnapshot } from '../../services/recording/recording';
import { livePoints } from '../../services/voice/livePoints';

export function useLivePoints(recording: RecordingSnapshot): number {
  const basis = useQuery(scoringBasisQuery).data;
  const changes = useQueue()?.changes;
  return useMemo(
    () => livePoints(recording, { basis, changes: changes ?? new Map() }),
    [recording, basis, changes],
  );
}
