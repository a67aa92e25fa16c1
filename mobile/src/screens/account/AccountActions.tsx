import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import { SettingsGroup, SettingsRow } from '../../components/common/Settings';
import { showError, showSuccess } from '../../components/common/toast';
import { usePendingCount } from '../../hooks/usePendingCount';
import { errorMessage } from '../../i18n/errorMessage';
import { useDeleteAccount, useSignOut } from '../../queries/auth';
import { useMe } from '../../queries/me';
import { useRecordingStore } from '../../stores/recordingStore';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut((error) => {
    // A toast is drawn under an open dialog.
    onClose();
    showError(error);
  });
  const count = usePendingCount();
  const hasRecording = useRecordingStore(({ recording }) => recording !== null);
  return (
    <ConfirmDialog
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {hasRecording && <Notice tone="caution" message={t('account.signOut.recording')} />}
      {count > 0 && <Notice tone="caution" message={t('account.signOut.pending', { count })} />}
    </ConfirmDialog>
  );
}

function DeleteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount(
    ({ revokeAppleByHand }) =>
      showSuccess(t(revokeAppleByHand ? 'account.delete.revokeApple' : 'account.delete.done')),
    showError,
  );
  return (
    <ConfirmDialog
      danger
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.confirm')}
      busy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      {deletion.isError && <Notice tone="bad" message={errorMessage(deletion.error)} />}
    </ConfirmDialog>
  );
}

export function AccountActions() {
  const { t } = useTranslation();
  const { email } = useMe();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setAsking(null);
  return (
    <Section title={t('account.profile.account')}>
      <SettingsGroup>
        <SettingsRow
          icon="log-out-outline"
          label={t('account.signOut.action')}
          hint={email ?? undefined}
          onPress={() => setAsking('signOut')}
        />
        <SettingsRow
          danger
          icon="trash-outline"
          label={t('account.delete.action')}
          onPress={() => setAsking('delete')}
        />
      </SettingsGroup>
      {asking === 'signOut' && <SignOutDialog onClose={close} />}
      {asking === 'delete' && <DeleteDialog onClose={close} />}
    </Section>
  );
}
