import { listEditablePrograms } from '@charity/rules/contract/programs';
import { Badge } from '../../components/Badge';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { RowLink } from '../../components/RowLink';
import { useReply } from '../../queries/client';
import { countOf } from '../../utils/words';
import { LEVEL_NAMES } from './programValues';

export function ProgramsPage() {
  const query = useReply(listEditablePrograms);
  return (
    <Page
      title="Programs"
      intro="The training programs that Solidaire unlocks. They are model-written, and no coach has reviewed them. Editing one keeps every runner’s progress, and stops later releases from correcting it."
    >
      <Loaded query={query}>
        {({ programs }) => (
          <ul className="card flush rows">
            {programs.map(({ id, title, level, weeks, enrolledCount }) => (
              <RowLink
                key={id}
                to={id}
                title={title.en}
                detail={`${countOf(weeks, 'week')} · ${countOf(enrolledCount, 'runner')} enrolled`}
              >
                <Badge>{LEVEL_NAMES[level]}</Badge>
              </RowLink>
            ))}
          </ul>
        )}
      </Loaded>
    </Page>
  );
}
