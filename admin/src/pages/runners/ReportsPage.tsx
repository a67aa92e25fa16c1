import {
  closeReport,
  listReports,
  reportState,
  type Report,
  type ReportReason,
} from '@charity/rules/contract/moderation';
import { formatKm } from '@charity/rules/format';
import { useSearchParams } from 'react-router';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { Page } from '../../components/Page';
import { reread, usePages } from '../../queries/client';
import { call } from '../../services/api';
import { formatInstant } from '../../utils/dates';
import { capitalized } from '../../utils/words';
import { RunnerPhoto } from './RunnerPhoto';

const REASONS: Record<ReportReason, string> = {
  profile: 'Name or photo',
  harassment: 'Harassment',
  cheating: 'Cheating',
  other: 'Something else',
};

function ReportRow({ report, isOpen }: { report: Report; isOpen: boolean }) {
  const { id, user, reporter, activity, note } = report;
  return (
    <li className="row">
      <div className="grow stack tight">
        <div className="line">
          <strong>
            <bdi>{user.displayName}</bdi>
          </strong>
          <span className="second">@{user.username}</span>
          <Badge tone="caution">{REASONS[report.reason]}</Badge>
          {report.isSuspended && <Badge tone="bad">Suspended</Badge>}
        </div>
        {note && (
          <p>
            <bdi>{note}</bdi>
          </p>
        )}
        {activity && (
          <p className="small">
            About the {formatKm(activity.distanceM, 'en')} km {activity.type} of{' '}
            {formatInstant(activity.startedAt)}
          </p>
        )}
        <p className="second small">
          {formatInstant(report.createdAt)} · from <bdi>{reporter.displayName}</bdi>
        </p>
        <div className="actions">
          <LinkButton to={`/runners/${user.id}`}>Open the account</LinkButton>
          {isOpen && (
            <ConfirmButton
              look="quiet"
              label="Close the report"
              question="Close this report?"
              action={() => call(closeReport, { params: { id } }).then(() => reread(listReports))}
            >
              <p>It moves to the closed reports. Neither member is told.</p>
            </ConfirmButton>
          )}
        </div>
      </div>
      <RunnerPhoto user={user} />
    </li>
  );
}

export function ReportsPage() {
  const state = reportState.catch('open').parse(useSearchParams()[0].get('state'));
  const otherState = state === 'open' ? 'closed' : 'open';
  const query = usePages(listReports, (cursor) => [{ query: { state, cursor } }]);
  return (
    <Page
      title="Reports"
      intro="What members have reported. Act on the runner’s account if need be, then close the report."
    >
      <Card
        title={`${capitalized(state)} reports`}
        badge={
          <LinkButton look="quiet" to={`?state=${otherState}`}>
            Show {otherState} reports
          </LinkButton>
        }
      >
        <Loaded query={query}>
          {({ pages }) => (
            <ul className="rows">
              {pages[0]?.reports.length === 0 && <li className="second">There are no {state} reports.</li>}
              {pages
                .flatMap(({ reports }) => reports)
                .map((report) => (
                  <ReportRow key={report.id} report={report} isOpen={state === 'open'} />
                ))}
            </ul>
          )}
        </Loaded>
        <MoreButton pages={query} />
      </Card>
    </Page>
  );
}
