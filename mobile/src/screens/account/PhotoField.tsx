import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Column, Row } from '../../components/common/Stack';
import { errorMessage } from '../../i18n/errorMessage';
import { useMe, usePickPhoto, type ProfileEdits } from '../../queries/me';

interface Props {
  photo: ProfileEdits['photo'];
  onChange: (photo: ProfileEdits['photo']) => void;
}

/** Shows the choice. Nothing leaves the device until the profile is saved. */
export function PhotoField({ photo, onChange }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const pick = usePickPhoto();
  const hasPhoto = Boolean(photo === undefined ? me.avatarUrl : photo);
  return (
    <>
      <Column align="center" gap="sm">
        <Avatar user={me} size={104} uri={photo && photo.uri} />
        <Row wrap justify="center">
          <Button
            label={t('account.edit.changePhoto')}
            icon="image-outline"
            look="text"
            size="small"
            busy={pick.isPending}
            onPress={() => pick.mutate(undefined, { onSuccess: (picked) => picked && onChange(picked) })}
          />
          {hasPhoto && (
            <Button
              label={t('account.edit.removePhoto')}
              icon="trash-outline"
              look="text"
              size="small"
              onPress={() => onChange(me.avatarUrl ? null : undefined)}
            />
          )}
        </Row>
      </Column>
      {pick.error && <Notice tone="bad" message={errorMessage(pick.error)} />}
    </>
  );
}
