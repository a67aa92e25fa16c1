import type { PublicUser } from '@charity/rules/contract/fields';
import type { Relation } from '@charity/rules/contract/friends';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button, IconButton } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { RunnerTouchable } from '../../components/social/RunnerTouchable';
import { useNameOf } from '../../components/social/useNameOf';
import { useFriendChange } from '../../queries/friends';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACE } from '../../theme/tokens';

export interface ListedRunner {
  user: PublicUser;
  relation: Relation | 'blocked';
}

export function FriendRow({
  user,
  relation,
  onChoose,
}: ListedRunner & { onChoose: (user: PublicUser) => void }) {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const { mutate, isPending } = useFriendChange(user.id, showError);
  const [confirming, setConfirming] = useState(false);
  const name = { name: useNameOf()(user) };

  const action = (word: 'add' | 'withdraw' | 'remove' | 'unblock', onPress: () => void) => (
    <Button
      size="small"
      look={word === 'add' ? 'primary' : 'secondary'}
      label={t(`social.${word}`)}
      aria-label={t(`social.${word}Name`, name)}
      disabled={isPending}
      onPress={onPress}
    />
  );

  return (
    <Row gap="sm" style={{ paddingVertical: SPACE.sm }}>
      <RunnerTouchable
        user={user}
        onChoose={onChoose}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm }}
      >
        <Avatar user={user} size={40} />
        <Column fill>
          <AppText variant="strong" numberOfLines={1}>
            {name.name}
          </AppText>
          {user.username !== '' && (
            <AppText variant="small" tone="faint" numberOfLines={1}>
              @{user.username}
            </AppText>
          )}
          {relation === 'sent' && (
            <AppText variant="caption" tone="accent">
              {t('social.requestSent')}
            </AppText>
          )}
        </Column>
        {!user.isAnonymous && <Icon name="ellipsis-vertical" size={16} tone="faint" />}
      </RunnerTouchable>
      {relation === 'blocked' && action('unblock', () => mutate('unblock'))}
      {relation === 'none' && action('add', () => mutate('request'))}
      {relation === 'sent' && action('withdraw', () => mutate('remove'))}
      {relation === 'friend' && action('remove', () => setConfirming(true))}
      {relation === 'received' && (
        <Row>
          <IconButton
            icon="checkmark"
            tone="onBrand"
            label={t('social.acceptName', name)}
            disabled={isPending}
            style={{ borderRadius: RADIUS.pill, backgroundColor: brand }}
            onPress={() => mutate('accept')}
          />
          <IconButton
            icon="close"
            tone="muted"
            label={t('social.declineName', name)}
            disabled={isPending}
            onPress={() => mutate('decline')}
          />
        </Row>
      )}
      {confirming && (
        <ConfirmDialog
          danger
          title={t('social.removeTitle', name)}
          message={t('social.removeMessage')}
          confirmLabel={t('social.removeConfirm')}
          onClose={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            mutate('remove');
          }}
        />
      )}
    </Row>
  );
}
