import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DonationStoryCard } from '../../components/transparency/DonationStoryCard';
import { useOwnMonth } from '../../hooks/useOwnMonth';
import { useTransparency } from '../../queries/transparency';
import { serverUrl } from '../../services/api';
import type { ScreenProps } from '../../types/navigation';
import { StoryStage } from '../activities/StoryStage';

export function DonationStoryScreen({ route }: ScreenProps<'DonationStory'>) {
  const { t } = useTranslation();
  const { month } = route.params;
  const query = useTransparency();
  const { isPending, totals, houseIds } = useOwnMonth(month);
  const entry = query.data?.months.find((published) => published.month === month);
  const [houseId] = houseIds;

  if (entry && houseId && !isPending) {
    const address = serverUrl(`/app/transparency/${month}`).replace(/^https?:\/\//, '');
    const card = { entry, houseId, own: totals, address };
    return <StoryStage draw={(width) => <DonationStoryCard {...card} width={width} />} />;
  }
  return (
    <Screen title={t('activities.story.title')}>
      <QueryView
        query={isPending || query.isFetching ? { ...query, data: undefined } : query}
        skeleton={[480]}
      >
        {() => <EmptyState icon="hourglass-outline" tone="muted" title={t('transparency.unpublished')} />}
      </QueryView>
    </Screen>
  );
}
