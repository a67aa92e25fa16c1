import { removePlanPeriod, type PlanPeriod } from '@charity/rules/contract/plans';
import type { NamedMember } from '@charity/rules/contract/subscribers';
import { lastDayBefore } from '@charity/rules/paidPeriods';
import { Badge } from '../../components/Badge';
import { ConfirmButton } from '../../components/ConfirmButton';
import { MemberLink } from '../../components/fund/MemberLink';
import { call } from '../../services/api';
import { formatDay } from '../../utils/dates';
import { capitalized } from '../../utils/words';

export const describePeriod = ({
  plan,
  startsAt,
  endsAt,
}: Pick<PlanPeriod, 'plan' | 'startsAt' | 'endsAt'>) =>
  `${capitalized(plan)}, ${formatDay(startsAt)} to ${formatDay(lastDayBefore(endsAt))}`;

interface Props {
  period: PlanPeriod;
  /** Left out on the member's own page, which lists sandbox periods too. */
  member?: NamedMember;
  onRemoved: () => Promise<unknown>;
}

export function PeriodRow({ period, member, onRemoved }: Props) {
  const { id, source, reference } = period;
  const summary = describePeriod(period);
  return (
    <li className="row">
      <div className="grow">
        {member && <MemberLink member={member} />}
        <p>{member ? summary : <strong>{summary}</strong>}</p>
        <p className="second small">
          <bdi>{reference}</bdi>
        </p>
      </div>
      {!member && <Badge tone={source === 'paid' ? 'good' : 'info'}>{capitalized(source)}</Badge>}
      <ConfirmButton
        look="quiet"
        label="Remove"
        question={`Remove this period${member ? ` of @${member.username}` : ''}?`}
        isDestructive
        action={() => call(removePlanPeriod, { params: { id } }).then(onRemoved)}
      >
        <p>
          {summary}. The activities in it are scored again without its bonus, and open months lose any direct
          donation from it. Closed and published months do not change.
        </p>
      </ConfirmButton>
    </li>
  );
}
