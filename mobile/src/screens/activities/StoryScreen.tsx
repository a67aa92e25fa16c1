import { HIDDEN_END_M, withoutEnds } from '@charity/rules/routeEnds';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { StoryCard } from '../../components/activities/StoryCard';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/Settings';
import { Row } from '../../components/common/Stack';
import { showError, showSuccess } from '../../components/common/toast';
import { useActivity, type ActivityView } from '../../hooks/useActivities';
import { useFinishDraft } from '../../hooks/useFinishDraft';
import { STORY_ACTIONS } from '../../services/story/actions';
import { captureStory } from '../../services/story/capture';
import type { StoryAction } from '../../services/story/storyAction';
import { STORY_PIXELS } from '../../services/story/storySize';
import { GUTTER, RADIUS } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import { ActivityGate } from './ActivityGate';

const ICONS = { share: 'share-social', save: 'image-outline', download: 'download-outline' } as const;
/** The header, the switch and the buttons. */
const CONTROLS_HEIGHT = 300;
const PREVIEW_WIDTH = { least: 180, most: 320 };

function Story({ view: { activity, segments } }: { view: ActivityView }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const fullSize = useRef<View>(null);
  const [hidesEnds, setHidesEnds] = useState(true);
  const trimmed = useMemo(() => withoutEnds(segments), [segments]);
  const card = { activity, segments: hidesEnds ? trimmed : segments };
  const fitting = Math.max(PREVIEW_WIDTH.least, ((window.height - CONTROLS_HEIGHT) * 9) / 16);
  const previewWidth = Math.min(fitting, PREVIEW_WIDTH.most, window.width - 2 * GUTTER);

  const send = useMutation({
    mutationFn: async ({ run }: StoryAction) => run(await captureStory(fullSize)),
    onSuccess: (outcome) => outcome === 'saved' && showSuccess(t('activities.story.saved')),
    onError: showError,
  });
  const footer = (
    <>
      {send.data === 'denied' && <Notice tone="caution" message={t('activities.story.denied')} />}
      <Row wrap gap="sm">
        {STORY_ACTIONS.map((action, index) => (
          <Button
            key={action.name}
            label={t(`activities.story.actions.${action.name}`)}
            icon={ICONS[action.name]}
            look={index === 0 ? 'primary' : 'secondary'}
            disabled={send.isPending}
            busy={send.isPending && send.variables === action}
            style={{ flexGrow: 1 }}
            onPress={() => send.mutate(action)}
          />
        ))}
      </Row>
    </>
  );

  return (
    <View style={styles.stage}>
      {/* The copy that is captured lies behind the screen, at one point of the image to each device pixel. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
        <View ref={fullSize} collapsable={false} style={styles.fullSize}>
          <StoryCard {...card} width={STORY_PIXELS.width / PixelRatio.get()} />
        </View>
      </View>
      <Screen title={t('activities.story.title')} footer={footer}>
        <View testID="story-preview" style={styles.preview}>
          <StoryCard {...card} width={previewWidth} />
        </View>
        <Card flush>
          <SwitchRow
            icon="eye-off-outline"
            label={t('activities.story.hideEnds')}
            hint={t('activities.story.hideEndsHint', { metres: HIDDEN_END_M })}
            value={hidesEnds}
            onChange={setHidesEnds}
          />
        </Card>
      </Screen>
    </View>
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

const styles = StyleSheet.create({
  stage: { flex: 1 },
  behind: { overflow: 'hidden' },
  fullSize: { position: 'absolute' },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.xl },
});
