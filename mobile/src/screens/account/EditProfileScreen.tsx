import { ApiError } from '@charity/rules/contract/errors';
import { displayName, username } from '@charity/rules/contract/me';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { errorMessage } from '../../i18n/errorMessage';
import { useChangeAvatar, useMe, useUpdateMe } from '../../queries/me';

function AvatarField() {
  const { t } = useTranslation();
  const change = useChangeAvatar();
  return (
    <>
      <Column align="center" gap="sm">
        <Avatar user={useMe()} size={104} />
        <Button
          label={t('account.edit.changePhoto')}
          icon="image-outline"
          look="text"
          size="small"
          busy={change.isPending}
          onPress={() => change.mutate()}
        />
      </Column>
      {change.error && <Notice tone="bad" message={errorMessage(change.error)} />}
    </>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const goBack = useGoBack();
  const [typed, setTyped] = useState({ displayName: me.displayName, username: me.username });
  const [tried, setTried] = useState(false);
  const isValid = {
    displayName: displayName.safeParse(typed.displayName).success,
    username: username.safeParse(typed.username).success,
  };
  const refusedField = update.error instanceof ApiError ? update.error.reply.field : undefined;
  const unsaved =
    !update.isSuccess && (typed.displayName !== me.displayName || typed.username !== me.username);

  // After the render in which nothing is unsaved, so that leaving asks no question.
  useEffect(() => {
    if (update.isSuccess) goBack();
  }, [update.isSuccess, goBack]);

  const save = () => {
    setTried(true);
    if (isValid.displayName && isValid.username) update.mutate(typed);
  };

  const field = (name: keyof typeof typed) => ({
    label: t(`account.edit.${name}`),
    value: typed[name],
    error:
      tried && !isValid[name]
        ? t(`account.edit.${name}Rule`)
        : refusedField === name
          ? errorMessage(update.error)
          : undefined,
    onChangeText: (value: string) => {
      update.reset();
      setTyped({ ...typed, [name]: value });
    },
    onSubmitEditing: save,
  });

  return (
    <Screen
      title={t('account.profile.edit')}
      footer={<Button label={t('common.save')} size="large" busy={update.isPending} onPress={save} />}
    >
      <AvatarField />
      <TextField {...field('displayName')} autoComplete="name" hint={t('account.edit.displayNameHint')} />
      <TextField
        {...field('username')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t('account.edit.usernameHint')}
      />
      {update.error && !refusedField && <Notice tone="bad" message={errorMessage(update.error)} />}
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}
