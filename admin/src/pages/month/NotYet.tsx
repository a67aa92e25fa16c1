import type { FundMonth } from '@charity/rules/contract/fund';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { currentStep, pathTo, STEP_NAMES } from './steps';

/** Stands in for a step that an earlier one has to precede. */
export function NotYet({
  fundMonth,
  title,
  children,
}: {
  fundMonth: FundMonth;
  title: string;
  children: string;
}) {
  const step = currentStep(fundMonth);
  return (
    <Card title={title} intro={children}>
      <div className="actions">
        <LinkButton look="main" to={fundMonth.terms ? pathTo(fundMonth, step) : '/settings'}>
          Go to {fundMonth.terms ? STEP_NAMES[step] : 'Settings'}
        </LinkButton>
      </div>
    </Card>
  );
}
