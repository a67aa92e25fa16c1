import type { ReactNode } from 'react';

export type Tone = 'info' | 'accent' | 'good' | 'caution' | 'bad';

export function Badge({ tone = 'info', children }: { tone?: Tone; children: ReactNode }) {
  return <span className={`badge tone-${tone}`}>{children}</span>;
}
