import { AppText } from '../common/AppText';
import { Column } from '../common/Stack';

/** In groups of eight, which wrap and can be compared by eye. */
export function Fingerprint({ label, hash }: { label: string; hash: string }) {
  return (
    <Column>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="small" selectable style={{ fontVariant: ['tabular-nums'] }}>
        {hash.replace(/.{8}(?!$)/g, '$& ')}
      </AppText>
    </Column>
  );
}
