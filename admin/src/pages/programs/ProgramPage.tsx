import { editProgram, listEditablePrograms, type EditableProgram } from '@charity/rules/contract/programs';
import { useState } from 'react';
import { useParams } from 'react-router';
import { Card } from '../../components/Card';
import { SelectField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useKeptForm } from '../../hooks/useKeptForm';
import { reread, useReply } from '../../queries/client';
import { call } from '../../services/api';
import { countOf } from '../../utils/words';
import { LEVEL_NAMES, programSchema, programValues } from './programValues';
import { Sessions } from './Sessions';

function ProgramForm({ program }: { program: EditableProgram }) {
  const [week, setWeek] = useState(1);
  const { form, control, status } = useKeptForm({
    key: `program/${program.id}`,
    label: program.title.en,
    saved: programValues(program),
    schema: programSchema(program),
    save: (body) =>
      call(editProgram, { params: { id: program.id }, body }).then(() => reread(listEditablePrograms)),
    onInvalid: (errors): void => {
      const faulty = form.getValues('sessions').find((_, index) => errors.sessions?.[index]);
      if (faulty) setWeek(Number(faulty.week));
    },
  });
  return (
    <Form status={status} submitLabel="Save the program">
      <Card title="Description">
        <div className="columns pairs">
          <TextField control={control} name="title.en" label="Title in English" />
          <TextField control={control} name="title.fr" label="Title in French" lang="fr" />
          <TextField control={control} name="description.en" label="Description in English" rows={5} />
          <TextField
            control={control}
            name="description.fr"
            label="Description in French"
            lang="fr"
            rows={5}
          />
          <SelectField control={control} name="level" label="Level" options={Object.entries(LEVEL_NAMES)} />
        </div>
      </Card>
      <Sessions control={control} week={week} onWeek={setWeek} />
    </Form>
  );
}

export function ProgramPage() {
  const { id } = useParams();
  const query = useReply(listEditablePrograms);
  const program = query.data?.programs.find((each) => each.id === id);
  return (
    <Page
      title={program?.title.en ?? 'Program'}
      back={{ to: '/programs', label: 'Programs' }}
      intro={
        program &&
        `${countOf(program.enrolledCount, 'runner')} enrolled. They see your changes as soon as you save.`
      }
    >
      <Loaded query={query}>
        {() =>
          program ? <ProgramForm key={id} program={program} /> : <Notice>There is no such program.</Notice>
        }
      </Loaded>
    </Page>
  );
}
