import { useTranslation } from 'react-i18next';
import { BreachNotice } from '../../components/transparency/BreachNotice';
import { Fingerprint } from '../../components/transparency/Fingerprint';
import { useWitness } from '../../queries/transparency';

/** Each time that this device caught the published history changing, with the evidence. */
export function Breaches() {
  const { t } = useTranslation();
  return useWitness()?.breaches.map((breach) => (
    <BreachNotice key={breach.noticedAt} breach={breach}>
      <Fingerprint label={t('transparency.witness.lost')} hash={breach.lost.hash} />
    </BreachNotice>
  ));
}
