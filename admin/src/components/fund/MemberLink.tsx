import type { NamedMember } from '@charity/rules/contract/subscribers';
import { Link } from 'react-router';

export function MemberLink({ member: { id, displayName, username } }: { member: NamedMember }) {
  return (
    <Link className="member-link" to={`/runners/${id}`}>
      <strong>
        <bdi>{displayName}</bdi>
      </strong>{' '}
      <span className="second small">@{username}</span>
    </Link>
  );
}
