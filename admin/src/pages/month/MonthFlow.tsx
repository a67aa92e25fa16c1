import { discardRevision, type FundMonth } from '@charity/rules/contract/fund';
import { checkmark } from 'ionicons/icons';
import { Navigate, NavLink, useParams } from 'react-router';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { changeMonth } from '../../queries/fundMonth';
import { Checklist } from './Checklist';
import { PaymentsStep } from './PaymentsStep';
import { PublishStep } from './PublishStep';
import { RevenueStep } from './RevenueStep';
import { SplitStep } from './SplitStep';
import { currentStep, isDone, pathTo, STEP_NAMES, stepsOf } from './steps';
import { forgetUnsavedIn } from './unsaved';

const STEP_PAGES = { revenue: RevenueStep, split: SplitStep, payments: PaymentsStep, publish: PublishStep };

function RevisionNotice({ desk }: { desk: FundMonth }) {
  const what = desk.draft.kind === 'late_payment' ? 'late payment' : 'correction';
  const discard = (
    <ConfirmButton
      label="Discard draft"
      question={`Discard this ${what}?`}
      isDestructive
      action={() => changeMonth(desk, discardRevision, {}).then(() => forgetUnsavedIn(desk))}
    >
      <p>What you entered for it is dropped. The published month stays as it is.</p>
    </ConfirmButton>
  );
  return (
    <Notice tone="caution" action={discard}>
      You are drafting a {what}. Runners see revision {desk.published?.latest.revision} until you publish it.
    </Notice>
  );
}

export function MonthFlow({ desk }: { desk: FundMonth }) {
  const params = useParams();
  const steps = stepsOf(desk);
  const step = steps.find((known) => known === params.step);
  if (!step) return <Navigate to={pathTo(desk, currentStep(desk))} replace />;
  const StepPage = STEP_PAGES[step];

  return (
    <>
      {desk.state === 'revising' && <RevisionNotice desk={desk} />}
      <nav className="steps" aria-label="Steps">
        {steps.map((each, index) => (
          <NavLink key={each} to={pathTo(desk, each)}>
            <span className={`disc tone-${isDone(desk, each) ? 'good' : 'info'}`} aria-hidden>
              {isDone(desk, each) ? <Icon icon={checkmark} /> : index + 1}
            </span>
            {STEP_NAMES[each]}
            {isDone(desk, each) && <span className="unseen"> (done)</span>}
          </NavLink>
        ))}
      </nav>
      <div className="with-aside">
        <div className="stack">
          <StepPage desk={desk} />
        </div>
        <aside>
          <Checklist desk={desk} />
        </aside>
      </div>
    </>
  );
}
