import { getFundSettings } from '@charity/rules/contract/fund';
import { getPointSettings } from '@charity/rules/contract/pointsAdmin';
import { getPlanSettings } from '@charity/rules/contract/subscribers';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useReply } from '../../queries/client';
import { FundSettingsForm } from './FundSettingsForm';
import { PlanSettingsForm } from './PlanSettingsForm';
import { PointSettingsForm } from './PointSettingsForm';

export function SettingsPage() {
  const fund = useReply(getFundSettings);
  const plans = useReply(getPlanSettings);
  const points = useReply(getPointSettings);
  return (
    <Page title="Settings">
      <Loaded query={fund}>{(settings) => <FundSettingsForm settings={settings} />}</Loaded>
      <Loaded query={plans}>{(settings) => <PlanSettingsForm settings={settings} />}</Loaded>
      <Loaded query={points}>{(settings) => <PointSettingsForm settings={settings} />}</Loaded>
    </Page>
  );
}
