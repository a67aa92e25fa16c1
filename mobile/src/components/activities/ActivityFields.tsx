import {
  activityTitle,
  activityType,
  MAX_TITLE_LENGTH,
  type ActivityEdit,
} from '@charity/rules/contract/activities';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../common/AppText';
import { Segmented } from '../common/Segmented';
import { Column } from '../common/Stack';
import { TextField } from '../common/TextField';

export type ActivityDraft = Required<ActivityEdit>;

/** The draft as it will be saved, or null while its title breaks a rule. */
export function checkedDraft({ title, type }: ActivityDraft): ActivityDraft | null {
  const checked = activityTitle.safeParse(title);
  return checked.success ? { title: checked.data, type } : null;
}

export function useTitleProblem(draft: ActivityDraft): string | undefined {
  const { t } = useTranslation();
  if (checkedDraft(draft)) return undefined;
  const length = [...draft.title.trim().normalize()].length;
  return length > MAX_TITLE_LENGTH
    ? t('activities.form.titleTooLong', { max: MAX_TITLE_LENGTH, length })
    : t('activities.form.titleUnreadable');
}

interface Props {
  draft: ActivityDraft;
  defaultTitle: string;
  titleRef?: Ref<TextInput>;
  onChange: (draft: ActivityDraft) => void;
}

export function ActivityFields({ draft, defaultTitle, titleRef, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <TextField
        ref={titleRef}
        label={t('activities.form.title')}
        placeholder={defaultTitle}
        value={draft.title}
        error={useTitleProblem(draft)}
        returnKeyType="done"
        onChangeText={(title) => onChange({ ...draft, title })}
      />
      <Column gap="xs">
        <AppText aria-hidden variant="label" tone="muted">
          {t('activities.form.type')}
        </AppText>
        <Segmented
          label={t('activities.form.type')}
          options={activityType.options.map((value) => ({ value, label: t(`common.types.${value}`) }))}
          value={draft.type}
          onChange={(type) => onChange({ ...draft, type })}
        />
      </Column>
    </Column>
  );
}
