import { ApiError } from '@charity/rules/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/errorMessage';
import type { Tone } from '../../theme/palettes';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: Props) {
  return (
    <Column
      align="center"
      justify="center"
      gap="md"
      style={{ flexGrow: 1, paddingVertical: SPACE.xxxl, paddingHorizontal: SPACE.lg }}
    >
      <IconDisc name={icon} size={64} tone={tone} />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {message && (
        <AppText tone="faint" centered>
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const retry = <Button label={t('common.retry')} look="secondary" onPress={() => void onRetry()} />;
  return error instanceof ApiError && error.status === 0 ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="muted"
      title={t('common.offlineTitle')}
      message={t('common.offlineHint')}
    >
      {retry}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.errorTitle')}
      message={errorMessage(error)}
    >
      {retry}
    </EmptyState>
  );
}
