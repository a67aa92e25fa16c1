import type { Me } from '@charity/rules/contract/me';
import {
  clearName,
  clearPhoto,
  clearTitle,
  moderationDecision,
  reinstateUser,
  suspendUser,
} from '@charity/rules/contract/moderation';
import { findUsers } from '@charity/rules/contract/operators';
import { listUserActivities } from '@charity/rules/contract/pointsAdmin';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ReasonButton } from '../../components/ReasonButton';
import { reread } from '../../queries/client';
import { call } from '../../services/api';
import { RunnerPhoto } from './RunnerPhoto';

const FOR_THE_LOG = 'This goes to the log only.';

const ACTS = {
  name: {
    target: clearName,
    label: 'Clear name',
    question: 'Clear this runner’s names?',
    effect: 'The display name and username become neutral ones, and the app asks the runner for a name.',
    hint: FOR_THE_LOG,
  },
  photo: {
    target: clearPhoto,
    label: 'Clear photo',
    question: 'Clear this runner’s photo?',
    effect: 'The photo is deleted. The runner can add another.',
    hint: FOR_THE_LOG,
  },
  title: {
    target: clearTitle,
    label: 'Clear title',
    question: 'Clear this activity’s title?',
    effect: 'The activity becomes untitled, and keeps its points.',
    hint: FOR_THE_LOG,
  },
  suspend: {
    target: suspendUser,
    label: 'Suspend',
    question: 'Suspend this account?',
    effect:
      'Other members no longer see this runner, who can change nothing, but can still read, export and delete their data. Points already earned stay until you void them.',
    hint: 'The runner reads this in the app.',
  },
  reinstate: {
    target: reinstateUser,
    label: 'Reinstate',
    question: 'End this suspension?',
    effect: 'The account works again, with its friends.',
    hint: FOR_THE_LOG,
  },
};

/** `id` is the account's, or for a title the activity's. */
export function ModerationButton({ act, id }: { act: keyof typeof ACTS; id: string }) {
  const { target, label, question, effect, hint } = ACTS[act];
  return (
    <ReasonButton
      formKey={`moderation/${act}/${id}`}
      label={label}
      question={question}
      confirmLabel={label}
      isDestructive={act !== 'reinstate'}
      field={{ label: 'Reason', hint, schema: moderationDecision.shape.reason }}
      action={(reason) =>
        call(target, { params: { id }, body: { reason } }).then(() =>
          reread(act === 'title' ? listUserActivities : findUsers),
        )
      }
    >
      <p>{effect}</p>
    </ReasonButton>
  );
}

export function Moderation({ runner }: { runner: Me }) {
  const { id, avatarUrl, suspensionReason } = runner;
  const standing = suspensionReason ? 'reinstate' : 'suspend';
  return (
    <Card title="Profile">
      {suspensionReason && (
        <Notice tone="caution">
          Suspended: <bdi>{suspensionReason}</bdi>
        </Notice>
      )}
      <div className="actions">
        <RunnerPhoto user={runner} />
        <ModerationButton act="name" id={id} />
        {avatarUrl && <ModerationButton act="photo" id={id} />}
        <ModerationButton key={standing} act={standing} id={id} />
      </div>
    </Card>
  );
}
