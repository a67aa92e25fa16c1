import { listAuditLog, type AuditEntry } from '@charity/rules/contract/operators';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/MoreButton';
import { OldAndNew } from '../../components/OldAndNew';
import { Page } from '../../components/Page';
import { usePages } from '../../queries/client';
import { formatInstant } from '../../utils/dates';
import { describeEntry } from './describeEntry';

function Entry({ entry }: { entry: AuditEntry }) {
  const { title, subject, changes, facts } = describeEntry(entry);
  return (
    <li className="stack tight">
      <div className="row">
        <div className="grow">
          <strong>{title}</strong>
          <p className="second small">
            {formatInstant(entry.at)} · {entry.operatorEmail}
          </p>
        </div>
        {subject.to ? (
          <LinkButton to={subject.to}>
            <bdi>{subject.label}</bdi>
          </LinkButton>
        ) : (
          <bdi className="second">{subject.label}</bdi>
        )}
      </div>
      <ul className="facts">
        {facts.map(([label, value]) => (
          <li key={label} className="small">
            <span className="second">{label}:</span> <bdi>{value}</bdi>
          </li>
        ))}
        {changes.map((change) => (
          <OldAndNew key={change.label} {...change} />
        ))}
      </ul>
    </li>
  );
}

export function LogPage() {
  const query = usePages(listAuditLog, (cursor) => [{ query: { cursor } }]);
  return (
    <Page title="Log" intro="Who changed what, and when. Entries cannot be edited or removed here.">
      <Loaded query={query}>
        {({ pages }) => (
          <Card
            title="Newest first"
            intro={pages[0]?.entries.length === 0 && 'Nothing has been changed yet.'}
          >
            <ol className="rows">
              {pages
                .flatMap(({ entries }) => entries)
                .map((entry) => (
                  <Entry key={entry.id} entry={entry} />
                ))}
            </ol>
            <MoreButton pages={query} />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
