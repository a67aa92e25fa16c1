import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useUploadSync } from '../hooks/useUploadSync';
import { RecoveryPrompt } from '../screens/recording/RecoveryPrompt';

/** What runs beside the screens for as long as a member is signed in. */
export function MemberServices() {
  useUploadSync();
  useReminderSync();
  useEntitlementSync();
  return <RecoveryPrompt />;
}
