import { LinkButton } from '../components/LinkButton';
import { Page } from '../components/Page';

export function LostPage() {
  return (
    <Page
      title="This page cannot be shown"
      intro="Its address may be wrong. Nothing that you saved or typed is lost."
    >
      <div className="actions">
        <LinkButton look="main" to="/months" reloadDocument>
          Go to the months
        </LinkButton>
      </div>
    </Page>
  );
}
