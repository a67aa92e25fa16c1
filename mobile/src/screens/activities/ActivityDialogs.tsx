import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityFields, checkedDraft, type ActivityDraft } from '../../components/activities/ActivityFields';
import { useActivityText } from '../../components/activities/useActivityText';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ConfirmDialog, Dialog } from '../../components/common/Dialog';
import { Notice } from '../../components/common/Notice';
import { useGoBack } from '../../components/common/ScreenHeader';
import { showSuccess } from '../../components/common/toast';
import { useAccountId } from '../../hooks/useAccountId';
import { errorMessage } from '../../i18n/errorMessage';
import type { ShownActivity } from '../../services/sync/localView';
import { queueDelete, queueEdit } from '../../services/sync/uploadQueue';

interface Props {
  activity: ShownActivity;
  onClose: () => void;
}

export function EditDialog({ activity, onClose }: Props) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const [opened] = useState({ title: activity.title, type: activity.type });
  const [draft, setDraft] = useState(opened);
  const checked = checkedDraft(draft);
  const save = useMutation({
    // Only what was changed here is sent, so that another phone's change to the other field stands.
    mutationFn: async ({ title, type }: ActivityDraft) => {
      const edit = { ...(title !== opened.title && { title }), ...(type !== opened.type && { type }) };
      if (Object.keys(edit).length > 0) await queueEdit(accountId, activity.id, edit);
    },
    onSuccess: onClose,
  });
  // Android's back button also closes the keyboard, and one press too many must not lose the typing.
  const closeIfUntouched = () => draft.title === opened.title && onClose();
  return (
    <Dialog title={t('activities.detail.edit')} onClose={closeIfUntouched}>
      <ActivityFields
        draft={draft}
        defaultTitle={useActivityText({ ...activity, ...draft }).defaultTitle}
        onChange={setDraft}
      />
      <AppText variant="small" tone="faint">
        {t('activities.detail.editHint')}
      </AppText>
      {save.error && <Notice tone="bad" message={errorMessage(save.error)} />}
      <Button
        label={t('common.save')}
        disabled={!checked}
        busy={save.isPending}
        onPress={() => checked && save.mutate(checked)}
      />
      <Button label={t('common.cancel')} look="secondary" onPress={onClose} />
    </Dialog>
  );
}

export function DeleteDialog({ activity, onClose }: Props) {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const goBack = useGoBack();
  const remove = useMutation({
    mutationFn: () => queueDelete(accountId, activity.id),
    onSuccess: () => {
      showSuccess(t('activities.detail.deleted'));
      goBack();
    },
  });
  return (
    <ConfirmDialog
      danger
      title={t('activities.detail.deleteTitle')}
      message={t('activities.detail.deleteMessage')}
      confirmLabel={t('common.delete')}
      busy={remove.isPending}
      onConfirm={() => remove.mutate()}
      onClose={onClose}
    >
      {remove.error && <Notice tone="bad" message={errorMessage(remove.error)} />}
    </ConfirmDialog>
  );
}
