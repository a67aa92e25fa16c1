import type { ActivityLine, ZeroReason } from '@charity/rules/contract/activities';
import {
  isRestorable,
  listFutureActivities,
  listUserActivities,
  restoreActivity,
  voidActivity,
  voidDecision,
} from '@charity/rules/contract/pointsAdmin';
import { formatElapsed, formatKm, formatTimePerKm } from '@charity/rules/format';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { ReasonButton } from '../../components/ReasonButton';
import { reread, usePages } from '../../queries/client';
import { call } from '../../services/api';
import { formatInstant } from '../../utils/dates';
import { capitalized, countOf } from '../../utils/words';
import { ModerationButton } from './Moderation';

const ZERO_REASONS: Record<ZeroReason, string> = {
  too_short: 'Too short to score',
  too_long: 'Too long to score',
  too_fast: 'Too fast to be on foot',
  future: 'Dated in the future',
  inconsistent: 'Contradicts its route',
  overlap: 'Overlaps another',
  voided: 'Voided',
};

const DECISIONS = {
  void: {
    target: voidActivity,
    label: 'Void',
    effect: 'Its points leave the runner’s and the House’s totals.',
    hint: 'The runner reads this on the activity.',
  },
  restore: {
    target: restoreActivity,
    label: 'Restore',
    effect: 'It is scored again like any other.',
    hint: 'This goes to the log only.',
  },
};

const FUTURE_EFFECT = 'If its date is still to come, it is moved to when it reached the server.';

interface RowProps {
  activity: ActivityLine;
  /** Whose it is, in a list of several runners'. */
  runner?: ReactNode;
  onChanged: () => Promise<unknown>;
}

export function ActivityRow({ activity, runner, onChanged }: RowProps) {
  const { id, zeroReason, voidNote } = activity;
  const summary = `${capitalized(activity.type)}, ${formatKm(activity.distanceM, 'en')} km`;
  const { target, label, effect, hint } = DECISIONS[isRestorable(zeroReason) ? 'restore' : 'void'];
  return (
    <li className="row">
      <div className="grow">
        {runner} <strong>{summary}</strong> <bdi className="second">{activity.title}</bdi>
        <p className="second small">
          {formatInstant(activity.startedAt)} · {formatElapsed(activity.movingSeconds)} ·{' '}
          {formatTimePerKm(activity.avgPaceSecPerKm)} /km
        </p>
        {voidNote && (
          <p className="small">
            <bdi>{voidNote}</bdi>
          </p>
        )}
      </div>
      {zeroReason && (
        <Badge tone={zeroReason === 'voided' ? 'bad' : 'caution'}>{ZERO_REASONS[zeroReason]}</Badge>
      )}
      <span className="figure">{countOf(activity.points, 'point')}</span>
      {activity.title && !runner && <ModerationButton act="title" id={id} />}
      <ReasonButton
        key={label}
        formKey={`${label}/${id}`}
        label={label}
        question={`${label} this activity’s points?`}
        confirmLabel={`${label} the points`}
        isDestructive={target === voidActivity}
        field={{ label: 'Reason', hint, schema: voidDecision.shape.reason }}
        action={(reason) => call(target, { params: { id }, body: { reason } }).then(onChanged)}
      >
        <p>
          {summary}. {effect} {zeroReason === 'future' && FUTURE_EFFECT} Closed and published months do not
          change.
        </p>
      </ReasonButton>
    </li>
  );
}

export function Activities({ userId }: { userId: string }) {
  const query = usePages(listUserActivities, (cursor) => [{ params: { id: userId }, query: { cursor } }]);
  return (
    <Card title="Activities" intro="Routes are private to their runner, so they are not shown here.">
      <Loaded query={query}>
        {({ pages }) => (
          <ul className="rows">
            {pages[0]?.activities.length === 0 && (
              <li className="second">This runner has no activities yet.</li>
            )}
            {pages
              .flatMap(({ activities }) => activities)
              .map((activity) => (
                <ActivityRow
                  key={activity.id}
                  activity={activity}
                  onChanged={() => reread(listUserActivities)}
                />
              ))}
          </ul>
        )}
      </Loaded>
      <MoreButton pages={query} />
    </Card>
  );
}

/** Nothing is shown while there are none, which is nearly always. */
export function FutureActivities() {
  const query = usePages(listFutureActivities, (cursor) => [{ query: { cursor } }]);
  if (query.isPending || query.data?.pages[0]?.activities.length === 0) return null;
  return (
    <Card
      title="Activities dated in the future"
      intro="The phone’s clock or the server’s was wrong, so they earn nothing. Check the server’s clock, then restore them."
    >
      <Loaded query={query}>
        {({ pages }) => (
          <ul className="rows">
            {pages
              .flatMap(({ activities }) => activities)
              .map((activity) => (
                <ActivityRow
                  key={activity.id}
                  activity={activity}
                  runner={<Link to={`/runners/${activity.userId}`}>@{activity.username}</Link>}
                  onChanged={() => reread(listFutureActivities)}
                />
              ))}
          </ul>
        )}
      </Loaded>
      <MoreButton pages={query} />
    </Card>
  );
}
