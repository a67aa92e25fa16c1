import { HOUSE_IDS } from '@charity/rules/houses';
import { partnerOf } from '@charity/rules/transparency/highlights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useGoBack } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { HouseChoice } from '../../components/house/HouseChoice';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { useSignOut } from '../../queries/auth';
import { useHouseTotals } from '../../queries/leaderboards';
import { ME_KEY, useMe, useUpdateMe } from '../../queries/me';
import { useTransparency } from '../../queries/transparency';
import { SPACE } from '../../theme/tokens';

function FirstPickIntro() {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={{ paddingTop: SPACE.xxl, paddingBottom: SPACE.sm }}>
      <AppText role="heading" variant="headline">
        {t('account.house.question')}
      </AppText>
      <AppText tone="muted">{t('account.house.explanation')}</AppText>
    </Column>
  );
}

function ChangeRule({ blockedUntil }: { blockedUntil: string | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Notice title={t('account.house.ruleTitle')} message={t('account.house.rule')} />
      {blockedUntil && (
        <Notice
          tone="caution"
          icon="lock-closed"
          message={t('account.house.blocked', { date: format.dateTime(blockedUntil) })}
        />
      )}
      {!useOnline() && <Notice tone="caution" message={t('account.house.onlineOnly')} />}
    </>
  );
}

export function HousePickerScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const totals = useHouseTotals().data?.houses;
  const overview = useTransparency().data;
  const update = useUpdateMe();
  const signOut = useSignOut(showError);
  const goBack = useGoBack();
  const [chosen, setChosen] = useState(me.houseId);
  useRefreshOnFocus(ME_KEY);
  const isFirstPick = me.houseId === null;
  const isNew = chosen !== null && chosen !== me.houseId;

  const footer = (
    <>
      {update.error && <Notice tone="bad" message={errorMessage(update.error)} />}
      <Button
        label={
          isNew
            ? t('account.house.join', { house: t(`common.houses.${chosen}.name`) })
            : t('account.house.choose')
        }
        size="large"
        busy={update.isPending}
        disabled={!isNew || me.nextHouseChangeAt !== null}
        onPress={() =>
          chosen && update.mutate({ houseId: chosen }, { onSuccess: isFirstPick ? undefined : goBack })
        }
      />
    </>
  );

  return (
    <Screen title={isFirstPick ? undefined : t('account.house.changeTitle')} footer={footer}>
      {isFirstPick ? <FirstPickIntro /> : <ChangeRule blockedUntil={me.nextHouseChangeAt} />}
      <Column role="radiogroup" aria-label={t('account.profile.house')} gap="md">
        {HOUSE_IDS.map((houseId) => (
          <HouseChoice
            key={houseId}
            houseId={houseId}
            share={totals?.find((total) => total.houseId === houseId)?.share}
            partner={overview && partnerOf(overview, houseId)}
            chosen={houseId === chosen}
            onPress={() => setChosen(houseId)}
          />
        ))}
      </Column>
      {isFirstPick && (
        <Button
          label={t('account.signOut.action')}
          look="text"
          size="small"
          onPress={() => signOut.mutate()}
        />
      )}
    </Screen>
  );
}
