import { unreachable } from '@charity/rules/contract/errors';
import { proofViewerPath } from '@charity/rules/contract/proofFiles';
import type { MonthPage, PublicProof } from '@charity/rules/contract/transparency';
import { formatMoney } from '@charity/rules/fund/money';
import { HOUSE_IDS } from '@charity/rules/houses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/Button';
import { Divider } from '../../components/common/Card';
import { EmptyState, ErrorState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Column, Row } from '../../components/common/Stack';
import { HouseEmblem } from '../../components/house/HouseEmblem';
import { Fingerprint } from '../../components/transparency/Fingerprint';
import { ProofFrame } from '../../components/transparency/ProofFrame';
import { useOnline } from '../../hooks/useOnline';
import { useFormat } from '../../i18n/useFormat';
import { useMonthPage } from '../../queries/transparency';
import { serverUrl } from '../../services/api';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTER, SPACE } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';

/** The month's proofs in the order of its page. One file can prove several payments, and is then listed once. */
function proofsOf(page: MonthPage | undefined) {
  if (page?.state !== 'published') return [];
  const { payments, currency } = page.latest;
  const ordered = HOUSE_IDS.flatMap((id) => payments.filter(({ houseId }) => houseId === id));
  const proofs = new Map(ordered.flatMap((payment) => payment.proofs.map((proof) => [proof.sha256, proof])));
  return [...proofs.values()].map((proof) => ({
    proof,
    currency,
    payments: ordered.filter((payment) => payment.proofs.some(({ sha256 }) => sha256 === proof.sha256)),
  }));
}

function Document({ proof, onRetry }: { proof: PublicProof; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const theme = usePalette().isDark ? 'dark' : 'light';
  const isOnline = useOnline();
  // Losing the connection must not close a document that is already open.
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline && !wasOnline) setWasOnline(true);

  if (proof.takenDown) {
    const title = t('transparency.proof.takenDown', { date: format.date(proof.takenDown.takenDownAt) });
    return (
      <EmptyState icon="eye-off-outline" tone="muted" title={title} message={proof.takenDown.note}>
        <Fingerprint label={t('transparency.proof.fingerprint')} hash={proof.sha256} />
      </EmptyState>
    );
  }
  if (!wasOnline) return <ErrorState error={unreachable(null)} onRetry={onRetry} />;
  const url = serverUrl(proofViewerPath({ file: proof.url, language: format.language, theme }));
  return <ProofFrame url={url} title={t('transparency.proof.title')} />;
}

export function ProofScreen({ route, navigation }: ScreenProps<'Proof'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useMonthPage(route.params.month);
  const all = proofsOf(query.data);
  const index = all.findIndex(({ proof }) => proof.sha256 === route.params.sha256);
  const shown = all[index];

  function stepButton(step: -1 | 1) {
    const sha256 = all[index + step]?.proof.sha256;
    return (
      <IconButton
        icon={step < 0 ? 'arrow-back' : 'arrow-forward'}
        label={t(step < 0 ? 'transparency.proof.previous' : 'transparency.proof.next')}
        disabled={!sha256}
        onPress={() => navigation.setParams({ sha256 })}
      />
    );
  }

  const place = shown && t('transparency.proof.place', { number: index + 1, total: all.length });
  return (
    <Screen
      bare
      title={t('transparency.proof.title')}
      subtitle={query.data && [format.monthTitle(query.data.month), place].filter(Boolean).join(' · ')}
    >
      {shown ? (
        <>
          <Row style={styles.payments}>
            <Column fill gap="xs">
              {shown.payments.slice(0, HOUSE_IDS.length).map(({ id, houseId, amount, partner, paidOn }) => (
                <Row key={id} accessible gap="sm">
                  <HouseEmblem houseId={houseId} size={32} />
                  <Column fill>
                    <Row wrap style={{ columnGap: SPACE.sm }}>
                      <AppText variant="value">
                        {formatMoney(amount, shown.currency, format.language)}
                      </AppText>
                      <AppText variant="small" tone="faint">
                        {format.date(paidOn)}
                      </AppText>
                    </Row>
                    <AppText variant="small" tone="faint" numberOfLines={1}>
                      {partner}
                    </AppText>
                  </Column>
                </Row>
              ))}
            </Column>
            {all.length > 1 && stepButton(-1)}
            {all.length > 1 && stepButton(1)}
          </Row>
          <Divider />
          <Document key={shown.proof.sha256} proof={shown.proof} onRetry={query.refetch} />
        </>
      ) : (
        <Column fill style={styles.state}>
          <QueryView query={query.isFetching ? { ...query, data: undefined } : query} skeleton={[48, 420]}>
            {() => (
              <EmptyState icon="document-outline" tone="muted" title={t('transparency.proof.missing')} />
            )}
          </QueryView>
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  payments: { paddingLeft: GUTTER, paddingRight: SPACE.sm, paddingBottom: SPACE.sm },
  state: { paddingHorizontal: GUTTER },
});
