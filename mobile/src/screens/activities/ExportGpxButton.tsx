import {
  getActivityGpx,
  GPX_MEDIA_TYPE,
  gpxFileName,
  type ActivityLine,
} from '@charity/rules/contract/activities';
import { unreachable } from '@charity/rules/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { showError } from '../../components/common/toast';
import { apiText } from '../../services/api';
import { shareFile } from '../../services/shareFile';

async function exportGpx(activity: ActivityLine): Promise<void> {
  const text = await apiText(getActivityGpx, { params: { id: activity.id } });
  // A Wi-Fi portal answers with its own page.
  if (!text.includes('<gpx ')) throw unreachable(new Error('The answer is not GPX.'));
  await shareFile({ name: gpxFileName(activity), mediaType: GPX_MEDIA_TYPE, text });
}

export function ExportGpxButton({ activity }: { activity: ActivityLine }) {
  const { t } = useTranslation();
  const send = useMutation({ mutationFn: exportGpx, onError: showError });
  return (
    <Button
      label={t('activities.detail.exportGpx')}
      icon="download-outline"
      look="secondary"
      busy={send.isPending}
      onPress={() => send.mutate(activity)}
    />
  );
}
