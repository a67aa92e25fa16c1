import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Row } from '../../components/common/Stack';
import { showError, showSuccess } from '../../components/common/toast';
import { STORY_ACTIONS } from '../../services/story/actions';
import { captureStory } from '../../services/story/capture';
import type { StoryAction } from '../../services/story/storyAction';
import { STORY_PIXELS } from '../../services/story/storySize';
import { GUTTER, RADIUS } from '../../theme/tokens';

const ICONS = { share: 'share-social', save: 'image-outline', download: 'download-outline' } as const;
/** The header, the switch and the buttons. */
const CONTROLS_HEIGHT = 300;
const PREVIEW_WIDTH = { least: 180, most: 320 };

/** A story's preview, and the buttons that send it. `draw` gives its card at any width. */
export function StoryStage({ draw, children }: { draw: (width: number) => ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const fullSize = useRef<View>(null);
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
          {draw(STORY_PIXELS.width / PixelRatio.get())}
        </View>
      </View>
      <Screen title={t('activities.story.title')} footer={footer}>
        <View testID="story-preview" style={styles.preview}>
          {draw(previewWidth)}
        </View>
        {children}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  behind: { overflow: 'hidden' },
  fullSize: { position: 'absolute' },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.xl },
});
