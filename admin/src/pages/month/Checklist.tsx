import type { FundMonth } from '@charity/rules/contract/fund';
import { chevronForward } from 'ionicons/icons';
import { Link, useLocation } from 'react-router';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { forgetUnsaved } from '../../stores/unsavedStore';
import { blockersOf, pathToFix } from './steps';
import { useUnsavedIn } from './unsaved';

function Task({ to, children }: { to: string; children: string }) {
  return (
    <Link to={to}>
      {children}
      <Icon icon={chevronForward} />
    </Link>
  );
}

export function Checklist({ fundMonth }: { fundMonth: FundMonth }) {
  const { pathname } = useLocation();
  const blockers = blockersOf(fundMonth);
  const unsaved = useUnsavedIn(fundMonth);
  return (
    <Card title="Before publishing">
      {blockers.length + unsaved.length === 0 && <Notice tone="good">Nothing blocks publishing.</Notice>}
      <ul className="checklist rows small">
        {blockers.map((blocker, index) => (
          <li key={index}>
            <Task to={pathToFix(fundMonth, blocker)}>{blocker.message}</Task>
          </li>
        ))}
        {unsaved.map(([key, { label, path }]) => (
          <li key={key}>
            <Task to={path}>{`${label}: typed but not saved.`}</Task>
            {path !== pathname && (
              <Button aria-label={`Discard: ${label}`} onClick={() => forgetUnsaved(key)}>
                Discard
              </Button>
            )}
          </li>
        ))}
      </ul>
    </Card>
  );
}
