import { HIDDEN_END_M, withoutEnds } from '@charity/rules/routeEnds';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StoryCard } from '../../components/activities/StoryCard';
import { Card } from '../../components/common/Card';
import { SwitchRow } from '../../components/common/Settings';
import { useActivity, type ActivityView } from '../../hooks/useActivities';
import { useFinishDraft } from '../../hooks/useFinishDraft';
import type { ScreenProps } from '../../types/navigation';
import { ActivityGate } from './ActivityGate';
import { StoryStage } from './StoryStage';

function Story({ view: { activity, segments } }: { view: ActivityView }) {
  const { t } = useTranslation();
  const [hidesEnds, setHidesEnds] = useState(true);
  const drawn = useMemo(() => (hidesEnds ? withoutEnds(segments) : segments), [segments, hidesEnds]);
  return (
    <StoryStage draw={(width) => <StoryCard activity={activity} segments={drawn} width={width} />}>
      <Card flush>
        <SwitchRow
          icon="eye-off-outline"
          label={t('activities.story.hideEnds')}
          hint={t('activities.story.hideEndsHint', { metres: HIDDEN_END_M })}
          value={hidesEnds}
          onChange={setHidesEnds}
        />
      </Card>
    </StoryStage>
  );
}

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const unsaved = useFinishDraft()?.view;
  const isUnsaved = unsaved?.activity.id === id;
  const saved = useActivity(id, !isUnsaved);
  return (
    <ActivityGate title={t('activities.story.title')} query={isUnsaved ? { ...saved, data: unsaved } : saved}>
      {(view) => <Story view={view} />}
    </ActivityGate>
  );
}
