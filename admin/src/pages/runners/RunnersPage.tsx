import { findUsers } from '@charity/rules/contract/operators';
import { zodResolver } from '@hookform/resolvers/zod';
import { search as searchIcon } from 'ionicons/icons';
import { useForm } from 'react-hook-form';
import { useSearchParams } from 'react-router';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowLink } from '../../components/RowLink';
import { useReply } from '../../queries/client';
import { capitalized } from '../../utils/words';
import { FutureActivities } from './Activities';
import { describeRunner } from './describeRunner';

function Results({ search }: { search: string }) {
  return (
    <Loaded query={useReply(findUsers, { query: { search } })}>
      {({ users }) =>
        users.length === 0 ? (
          <Notice>
            Nobody matches “<bdi>{search}</bdi>”. Try fewer letters of the name, or the whole email address.
          </Notice>
        ) : (
          <ul className="card flush rows">
            {users.map((user) => (
              <RowLink key={user.id} to={user.id} title={user.displayName} detail={describeRunner(user)}>
                {user.suspensionReason && <Badge tone="bad">Suspended</Badge>}
                <Badge>{capitalized(user.plan)}</Badge>
              </RowLink>
            ))}
          </ul>
        )
      }
    </Loaded>
  );
}

export function RunnersPage() {
  const [params, setParams] = useSearchParams();
  const search = params.get('search') ?? '';
  const { control, handleSubmit } = useForm({ resolver: zodResolver(findUsers.query), values: { search } });
  return (
    <Page
      title="Runners"
      intro="Find an account to record a paid plan period, void or restore points, clear a name or photo, or suspend it."
    >
      <form
        className="card"
        role="search"
        noValidate
        onSubmit={(event) => void handleSubmit((query) => setParams(query))(event)}
      >
        <TextField
          control={control}
          name="search"
          label="Name, username or email"
          hint="Any part of a name, the start of a username, a whole email address, or a payment reference."
        />
        <div className="actions">
          <Button type="submit" look="main" icon={searchIcon}>
            Search
          </Button>
        </div>
      </form>
      {search && <Results search={search} />}
      <FutureActivities />
    </Page>
  );
}
