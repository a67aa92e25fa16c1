import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useMeQuery } from '../../queries/me';

/** Seen only when the device holds no copy of the account. */
export function AccountLoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.appName')}>
      <QueryView query={useMeQuery()} skeleton={[200, 56, 120]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
