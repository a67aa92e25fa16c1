import { findUsers } from '@charity/rules/contract/operators';
import { useParams } from 'react-router';
import { Badge } from '../../components/Badge';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useReply } from '../../queries/client';
import { capitalized } from '../../utils/words';
import { Activities } from './Activities';
import { describeRunner } from './describeRunner';
import { Moderation } from './Moderation';
import { PlanPeriods } from './PlanPeriods';

export function RunnerPage() {
  const { id = '' } = useParams();
  const query = useReply(findUsers, { query: { search: id } });
  const runner = query.data?.users.find((user) => user.id === id);
  return (
    <Page
      title={runner?.displayName ?? 'Runner'}
      back={{ to: '/runners', label: 'Runners' }}
      intro={runner && describeRunner(runner)}
      badge={runner && <Badge>{capitalized(runner.plan)}</Badge>}
    >
      <Loaded query={query}>
        {() =>
          runner ? (
            <>
              <Moderation runner={runner} />
              <PlanPeriods key={id} runner={runner} />
              <Activities userId={id} />
            </>
          ) : (
            <Notice>There is no such account. Its owner may have deleted it.</Notice>
          )
        }
      </Loaded>
    </Page>
  );
}
