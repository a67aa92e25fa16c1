import { ApiError } from '@charity/rules/contract/errors';
import { month as monthField } from '@charity/rules/contract/fields';
import type { MonthPage } from '@charity/rules/contract/transparency';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LastUpdated, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { showError, showSuccess } from '../../components/common/toast';
import { CurrentShares } from '../../components/transparency/CurrentShares';
import { DueLine } from '../../components/transparency/Deadline';
import { useDeadline } from '../../hooks/useDeadline';
import { useFormat } from '../../i18n/useFormat';
import { useMonthPage, useTransparency } from '../../queries/transparency';
import { serverUrl } from '../../services/api';
import { isPreview } from '../../services/preview';
import { shareLink } from '../../services/shareLink';
import type { ScreenProps } from '../../types/navigation';
import { SampleNotice } from '../shell/SampleNotice';
import { Breaches } from './Breaches';
import { PublishedMonthView } from './PublishedMonthView';

export function DonationMonthScreen({ route, navigation }: ScreenProps<'DonationMonth'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useMonthPage(route.params.month);
  const deadlineFor = useDeadline();
  // A month from before the service began is owed to no one.
  const isAwaited = useTransparency().data?.unpublishedMonths.includes(route.params.month);
  const isDraft = isPreview(route.params.month);
  const month = monthField.safeParse(query.data?.month ?? route.params.month).data;
  const isUnknown = query.error instanceof ApiError && [400, 404].includes(query.error.status) && !query.data;

  // The back office's frame has no way to return here.
  useEffect(
    () => (isDraft ? navigation.addListener('beforeRemove', (event) => event.preventDefault()) : undefined),
    [isDraft, navigation],
  );

  const share = () =>
    shareLink(serverUrl(`/app/transparency/${month}`)).then(
      (outcome) => outcome === 'copied' && showSuccess(t('transparency.linkCopied')),
      showError,
    );
  const allMonths = (
    <Button
      look="text"
      disabled={isDraft}
      label={t('transparency.allMonths')}
      onPress={() => navigation.popTo('Transparency')}
    />
  );

  function draw(page: MonthPage) {
    if (page.state === 'current') return <CurrentShares month={page.month} houses={page.houses} />;
    if (page.state === 'unpublished') {
      return (
        <EmptyState
          icon="hourglass-outline"
          tone="muted"
          title={t('transparency.unpublished')}
          message={t('transparency.unpublishedHint')}
        >
          {isAwaited && <DueLine centered deadline={deadlineFor(page.month)} />}
        </EmptyState>
      );
    }
    const openProof = (sha256: string) => navigation.navigate('Proof', { month: route.params.month, sha256 });
    return <PublishedMonthView page={page} isDraft={isDraft} onOpenProof={openProof} />;
  }

  return (
    <Screen
      title={month ? format.monthTitle(month) : t('transparency.title')}
      subtitle={month && t('transparency.title')}
      right={
        query.data && (
          <IconButton icon="share-outline" label={t('transparency.shareLink')} onPress={() => void share()} />
        )
      }
      onRefresh={isDraft ? undefined : query.refetch}
    >
      <SampleNotice />
      {!isDraft && <Breaches />}
      {isUnknown ? (
        <EmptyState icon="calendar-outline" tone="muted" title={t('transparency.noSuchMonth')} />
      ) : (
        <QueryView query={query} skeleton={[180, 64, 140, 320]}>
          {draw}
        </QueryView>
      )}
      <AppText variant="small" tone="faint" centered>
        {t('common.fundWording')}
      </AppText>
      {query.isRefetchError && <LastUpdated atMs={query.dataUpdatedAt} />}
      {allMonths}
    </Screen>
  );
}
