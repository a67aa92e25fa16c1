import type { FundMonth } from '@charity/rules/contract/fund';
import { requestFor } from '@charity/rules/contract/endpoint';
import { downloadCsv, downloadJson, type PublishedPage } from '@charity/rules/contract/transparency';
import { downloadOutline, openOutline } from 'ionicons/icons';
import { Card } from '../../components/Card';
import { BalanceTable } from '../../components/fund/BalanceTable';
import { ChangeList } from '../../components/fund/ChangeList';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { formatInstant } from '../../utils/dates';
import { moneyIn } from '../../utils/words';
import { PublishedProofs } from './PublishedProofs';
import { Revising } from './Revising';

const KINDS = { original: 'First published', correction: 'Correction', late_payment: 'Late payment' };

export function PublishedMonth({
  fundMonth,
  page: { month, latest, revisions },
}: {
  fundMonth: FundMonth;
  page: PublishedPage;
}) {
  return (
    <>
      <Notice tone="good">
        Revision {latest.revision} has been public since {formatInstant(latest.publishedAt)}.
      </Notice>
      <Card
        title={<span className="section-label">Total donated</span>}
        intro={<span className="hero">{moneyIn(latest.currency)(latest.totalDonated)}</span>}
      >
        <BalanceTable ledger={latest} />
        <div className="actions">
          <a className="button main" href={`/app/transparency/${month}`} target="_blank" rel="noreferrer">
            <Icon icon={openOutline} />
            Open the public page
          </a>
          {Object.entries({ CSV: downloadCsv, JSON: downloadJson }).map(([label, target]) => (
            <a key={label} className="button" href={requestFor(target, { query: { month } }).url} download>
              <Icon icon={downloadOutline} />
              {label}
            </a>
          ))}
        </div>
      </Card>
      <Revising fundMonth={fundMonth} latest={latest} />
      <PublishedProofs fundMonth={fundMonth} />
      <Card title="Revisions" intro="Each is a statement that never changes, known by its SHA-256 hash.">
        <ol className="rows">
          {revisions.map(({ revision, kind, publishedAt, reason, changes, hash }) => (
            <li key={revision} className="stack tight">
              <div className="line spread">
                <h3>
                  {revision}. {KINDS[kind]}
                </h3>
                <span className="second small">{formatInstant(publishedAt)}</span>
              </div>
              {reason && (
                <p>
                  <bdi>{reason}</bdi>
                </p>
              )}
              <ChangeList changes={changes} currency={latest.currency} />
              <code className="second small">{hash}</code>
            </li>
          ))}
        </ol>
      </Card>
    </>
  );
}
