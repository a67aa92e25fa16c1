import { cloudUploadOutline } from 'ionicons/icons';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { Icon } from '../../components/Icon';
import { FilePreview } from './FilePreview';
import { useImport } from './useImport';

export function ImportCard() {
  const importing = useImport();
  const { read, preview, record } = importing;
  return (
    <Card
      title="Import payments"
      intro="The file needs the columns Member (their reference, email or username), Plan and First day. A row pays for one month unless it has a Last day, and may have a Reference. Importing a file twice adds nothing."
    >
      <label className="drop-zone">
        <Icon icon={cloudUploadOutline} />
        <strong>Choose a CSV file, or drop it here</strong>
        <span className="second small" role="status">
          {preview.isPending ? 'Reading the file…' : 'You see what matched before anything is recorded.'}
        </span>
        <input
          type="file"
          accept=".csv,.tsv,.txt"
          disabled={record.isPending}
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) read(file);
            // Otherwise choosing the same file again, once it is mended, would do nothing.
            target.value = '';
          }}
        />
      </label>
      <Failure error={preview.error} onCaughtUp={preview.reset} />
      <FilePreview {...importing} />
    </Card>
  );
}
