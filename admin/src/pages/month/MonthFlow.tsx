import { discardRevision, type FundMonth } from '@charity/rules/contract/fund';
import { checkmark } from 'ionicons/icons';
import { useEffect } from 'react';
import { Navigate, NavLink, useParams } from 'react-router';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { changeMonth } from '../../queries/fundMonth';
import { PublishedProofs } from '../published/PublishedProofs';
import { Checklist } from './Checklist';
import { PaymentsStep } from './PaymentsStep';
import { PublishStep } from './PublishStep';
import { RevenueStep } from './RevenueStep';
import { SplitStep } from './SplitStep';
import { currentStep, isDone, pathTo, STEP_NAMES, stepsOf } from './steps';
import { forgetRecordedPayments, forgetUnsavedIn } from './unsaved';

const STEP_PAGES = { revenue: RevenueStep, split: SplitStep, payments: PaymentsStep, publish: PublishStep };

function RevisionNotice({ fundMonth }: { fundMonth: FundMonth }) {
  const what = fundMonth.draft.kind === 'late_payment' ? 'late payment' : 'correction';
  const discard = (
    <ConfirmButton
      label="Discard draft"
      question={`Discard this ${what}?`}
      isDestructive
      action={() => changeMonth(fundMonth, discardRevision, {}).then(() => forgetUnsavedIn(fundMonth))}
    >
      <p>What you entered for it is dropped. The published month stays as it is.</p>
    </ConfirmButton>
  );
  return (
    <Notice tone="caution" action={discard}>
      You are drafting a {what}. Runners see revision {fundMonth.published?.latest.revision} until you publish
      it.
    </Notice>
  );
}

export function MonthFlow({ fundMonth }: { fundMonth: FundMonth }) {
  const params = useParams();
  useEffect(() => forgetRecordedPayments(fundMonth), [fundMonth]);
  const steps = stepsOf(fundMonth);
  const step = steps.find((known) => known === params.step);
  if (!step) return <Navigate to={pathTo(fundMonth, currentStep(fundMonth))} replace />;
  const StepPage = STEP_PAGES[step];

  return (
    <>
      {fundMonth.state === 'revising' && <RevisionNotice fundMonth={fundMonth} />}
      <nav className="steps" aria-label="Steps">
        {steps.map((each, index) => (
          <NavLink key={each} to={pathTo(fundMonth, each)}>
            <span className={`disc tone-${isDone(fundMonth, each) ? 'good' : 'info'}`} aria-hidden>
              {isDone(fundMonth, each) ? <Icon icon={checkmark} /> : index + 1}
            </span>
            {STEP_NAMES[each]}
            {isDone(fundMonth, each) && <span className="unseen"> (done)</span>}
          </NavLink>
        ))}
      </nav>
      <div className="with-aside">
        <div className="stack">
          <StepPage fundMonth={fundMonth} />
          {fundMonth.state === 'revising' && <PublishedProofs fundMonth={fundMonth} />}
        </div>
        <aside>
          <Checklist fundMonth={fundMonth} />
        </aside>
      </div>
    </>
  );
}
