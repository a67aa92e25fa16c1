import type { Cue } from '@charity/rules/cues/cues';
import { i18n } from '../../i18n/i18n';

/** In words, since a voice reads "5:30" as a time of day. */
function spokenTime(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return [
    minutes > 0 && i18n.t('live.voice.minutes', { count: minutes }),
    seconds % 60 > 0 && i18n.t('live.voice.seconds', { count: seconds % 60 }),
  ]
    .filter(Boolean)
    .join(' ');
}

export async function cueText(cue: Cue, readPoints: () => Promise<number>): Promise<string> {
  switch (cue.kind) {
    case 'kilometre':
      return i18n.t('live.voice.kilometre', {
        km: cue.km,
        time: spokenTime(cue.seconds),
        count: await readPoints(),
      });
    case 'step': {
      const { kind, repeat, repeats, seconds } = cue.step;
      if (seconds === null) return i18n.t('live.voice.coolDownToTarget');
      return i18n.t(`live.voice.${kind}`, { repeat, repeats, time: spokenTime(seconds) });
    }
    case 'prayer':
      return i18n.t('live.voice.prayer', {
        prayer: i18n.t(`reminders.prayers.${cue.name}`),
        time: spokenTime(cue.inMin * 60),
      });
    default:
      return i18n.t(`live.voice.${cue.kind}`);
  }
}
