import type { PublicUser } from '@charity/rules/contract/fields';

export function RunnerPhoto({ user: { avatarUrl, displayName } }: { user: PublicUser }) {
  return (
    avatarUrl && (
      <img
        src={avatarUrl}
        alt={`Avatar of ${displayName}`}
        width={72}
        height={72}
        style={{ borderRadius: '50%' }}
      />
    )
  );
}
