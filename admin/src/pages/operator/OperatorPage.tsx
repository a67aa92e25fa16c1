import {
  getOperatorDetails,
  legalPage,
  operatorEntry,
  saveOperatorDetails,
  type OperatorDetails,
} from '@charity/rules/contract/operatorDetails';
import { LANGUAGES } from '@charity/rules/format';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useKeptForm } from '../../hooks/useKeptForm';
import { setReply, useReply } from '../../queries/client';
import { call } from '../../services/api';

const TITLES = { privacy: 'Privacy', terms: 'Terms' };
const LANGUAGE_NAMES = { en: 'English', fr: 'French' };

function OperatorForm({ version, isStartingText, ...saved }: OperatorDetails) {
  const { control, status } = useKeptForm({
    key: 'operator',
    label: 'Your name, contact, privacy and terms',
    saved,
    schema: operatorEntry,
    save: async (body) =>
      setReply(await call(saveOperatorDetails, { body: { ...body, version } }), getOperatorDetails),
  });
  return (
    <Form status={status} submitLabel="Save and publish">
      <Card
        title="Who runs this service"
        intro="Both head the privacy and terms pages. The app uses the name."
      >
        <div className="columns pairs">
          <TextField control={control} name="name" label="Name" />
          <TextField control={control} name="contact" label="Contact" hint="An email or postal address." />
        </div>
      </Card>
      {legalPage.options.map((page) => (
        <Card
          key={page}
          title={TITLES[page]}
          intro="In Markdown: ## starts a heading, and - a list. Save a text empty to get the starting one back."
        >
          {LANGUAGES.map((language) => (
            <div key={language} className="stack">
              <TextField
                control={control}
                name={`texts.${page}.${language}`}
                label={`${TITLES[page]} in ${LANGUAGE_NAMES[language]}`}
                lang={language}
                rows={10}
                hint={
                  <a href={`/${page}?lang=${language}`} target="_blank" rel="noreferrer">
                    Open the public page
                  </a>
                }
              />
              {isStartingText[page][language] && (
                <Notice tone="caution">
                  This starting text is model-written, and no lawyer has read it. Check it against your own
                  law, host and providers.
                </Notice>
              )}
            </div>
          ))}
        </Card>
      ))}
    </Form>
  );
}

export function OperatorPage() {
  return (
    <Page title="Legal">
      <Loaded query={useReply(getOperatorDetails)}>{(details) => <OperatorForm {...details} />}</Loaded>
    </Page>
  );
}
