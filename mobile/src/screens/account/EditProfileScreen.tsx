import { ApiError } from '@charity/rules/contract/errors';
import { displayName, username } from '@charity/rules/contract/me';
import { isDefaultName } from '@charity/rules/names';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { TextField } from '../../components/common/TextField';
import { showError } from '../../components/common/toast';
import { errorMessage } from '../../i18n/errorMessage';
import { useMe, useSaveProfile, type ProfileEdits } from '../../queries/me';
import { PhotoField } from './PhotoField';

const RULES = { displayName, username };

export function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const update = useSaveProfile();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [edits, setEdits] = useState<ProfileEdits>({});
  const [tried, setTried] = useState(false);
  const isValid = (name: keyof typeof RULES) => RULES[name].optional().safeParse(edits[name]).success;
  const refusedField = update.error instanceof ApiError ? update.error.reply.field : undefined;
  const unsaved = !update.isSuccess && Object.values(edits).some((value) => value !== undefined);

  // After the render in which nothing is unsaved, so that leaving asks no question.
  useEffect(() => {
    if (update.isSuccess) goBack();
  }, [update.isSuccess, goBack]);

  const edit = (change: ProfileEdits) => {
    update.reset();
    setEdits((earlier) => ({ ...earlier, ...change }));
  };

  const save = () => {
    setTried(true);
    if (!isValid('displayName') || !isValid('username') || update.isPending) return;
    // This screen shows a failure, unless it was left while saving.
    update.mutateAsync(edits).catch((error: unknown) => navigation.isFocused() || showError(error));
  };

  const field = (name: keyof typeof RULES) => ({
    label: t(`account.edit.${name}`),
    value: edits[name] ?? me[name],
    error:
      tried && !isValid(name)
        ? t(`account.edit.${name}Rule`)
        : refusedField === name
          ? errorMessage(update.error)
          : undefined,
    readOnly: update.isPending,
    onChangeText: (value: string) => edit({ [name]: value === me[name] ? undefined : value }),
    onSubmitEditing: save,
  });

  return (
    <Screen
      title={t('account.profile.edit')}
      footer={<Button label={t('common.save')} size="large" busy={update.isPending} onPress={save} />}
    >
      <PhotoField photo={edits.photo} onChange={(photo) => edit({ photo })} />
      <TextField
        {...field('displayName')}
        autoComplete="name"
        selectTextOnFocus={isDefaultName(me.displayName)}
        hint={t(me.isPrivate ? 'account.edit.privateNameHint' : 'account.edit.displayNameHint')}
      />
      <TextField
        {...field('username')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t('account.edit.usernameHint')}
      />
      {update.error && !(refusedField && refusedField in RULES) && (
        <Notice tone="bad" message={errorMessage(update.error)} />
      )}
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}
