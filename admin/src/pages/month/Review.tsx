import {
  listMonthSubscribers,
  listNotableScorers,
  type NotableScorer,
} from '@charity/rules/contract/fundReview';
import { formatInteger, formatKm } from '@charity/rules/format';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MemberLink } from '../../components/fund/MemberLink';
import { House } from '../../components/House';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { usePages, useReply } from '../../queries/client';
import { rereadMonth } from '../../queries/fundMonth';
import { formatMonth } from '../../utils/dates';
import { countOf } from '../../utils/words';
import { ActivityRow } from '../runners/Activities';

export function MonthSubscribers({ month }: { month: string }) {
  const query = usePages(listMonthSubscribers, (cursor) => [{ params: { month }, query: { cursor } }]);
  return (
    <Card
      title="Solidaire subscribers"
      intro="Each brings one direct donation. A payment recorded after closing joins the next open month."
      badge={
        <LinkButton look="quiet" to="/subscribers">
          Import payments
        </LinkButton>
      }
    >
      <Loaded query={query}>
        {({ pages }) => (
          <ul className="rows long">
            {pages[0]?.subscribers.length === 0 && (
              <li className="second">No paid month of Solidaire starts in {formatMonth(month)}.</li>
            )}
            {pages
              .flatMap(({ subscribers }) => subscribers)
              .map(({ member, houseId, month: paidFor }, index) => (
                <li key={index} className="row">
                  <div className="grow">
                    {member ? (
                      <MemberLink member={member} />
                    ) : (
                      <span className="second">A deleted account</span>
                    )}
                  </div>
                  {paidFor !== month && <Badge>Late, from {formatMonth(paidFor)}</Badge>}
                  {houseId ? (
                    <House houseId={houseId} />
                  ) : (
                    <Badge tone="caution">Counts once they pick a House</Badge>
                  )}
                </li>
              ))}
          </ul>
        )}
      </Loaded>
      <MoreButton pages={query} label="Show more" />
    </Card>
  );
}

const REASONS = { high_total: 'Very high total', ride_speed: 'Ride-like speed' };

function Scorer({ member, reasons, points, distanceM, activityCount, activities }: NotableScorer) {
  return (
    <li className="stack close">
      <div className="row">
        <div className="grow">
          <MemberLink member={member} />
          <p className="second small">
            {formatKm(distanceM, 'en')} km · {countOf(points, 'point')}
            {activityCount > activities.length &&
              ` · ${activities.length} of ${formatInteger(activityCount, 'en')} activities shown`}
          </p>
        </div>
        {reasons.map((reason) => (
          <Badge key={reason} tone="caution">
            {REASONS[reason]}
          </Badge>
        ))}
      </div>
      <ul className="inset rows">
        {activities.map((activity) => (
          <ActivityRow key={activity.id} activity={activity} onChanged={rereadMonth} />
        ))}
      </ul>
    </li>
  );
}

export function NotableScorers({ month }: { month: string }) {
  return (
    <Card
      title="Scorers worth a look"
      intro="A strong runner can be listed too, so ask before you void. Routes stay private."
    >
      <Loaded query={useReply(listNotableScorers, { params: { month } })}>
        {({ scorers }) => (
          <ul className="rows">
            {scorers.length === 0 && (
              <li className="second">Nobody has a very high total or a ride-like speed.</li>
            )}
            {scorers.map((scorer) => (
              <Scorer key={scorer.member.id} {...scorer} />
            ))}
          </ul>
        )}
      </Loaded>
    </Card>
  );
}
