import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { errorMessage } from '../../i18n/errorMessage';
import { useEnrollmentChange } from '../../queries/programs';

type Action = 'restart' | 'leave';

function Confirmation({
  programId,
  action,
  onClose,
}: {
  programId: string;
  action: Action;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const change = useEnrollmentChange(programId, action);
  return (
    <ConfirmDialog
      danger
      title={t(`programs.${action}.question`)}
      message={t('programs.clearsProgress')}
      confirmLabel={t(`programs.${action}.confirm`)}
      busy={change.isPending}
      onConfirm={() => change.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      {change.error && <Notice tone="bad" message={errorMessage(change.error)} />}
    </ConfirmDialog>
  );
}

export function EnrollmentActions({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<Action>();
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="refresh-outline"
          label={t('programs.restart.label')}
          onPress={() => setAsking('restart')}
        />
        <SettingsRow
          danger
          icon="exit-outline"
          label={t('programs.leave.label')}
          onPress={() => setAsking('leave')}
        />
      </SettingsGroup>
      {asking && <Confirmation programId={programId} action={asking} onClose={() => setAsking(undefined)} />}
    </>
  );
}
