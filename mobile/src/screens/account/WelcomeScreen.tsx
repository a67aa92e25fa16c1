import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WelcomeHero } from '../../components/account/WelcomeHero';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Column } from '../../components/common/Stack';
import { useFeatures } from '../../queries/features';
import { useTokenRefusal } from '../../stores/sessionStore';
import { LegalLinks } from '../legal/LegalLinks';
import { SignInSteps } from './SignInSteps';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const features = useFeatures();
  const refusal = useTokenRefusal();
  return (
    <SignInSteps
      above={
        <>
          <WelcomeHero />
          {features?.sampleData && <Notice message={t('account.welcome.sample')} />}
          {refusal === 'deleted' && <Notice message={t('account.errors.account_deleted')} />}
        </>
      }
      below={
        <Column>
          <Button
            label={t('account.welcome.seeDonations')}
            look="text"
            size="small"
            onPress={() => navigate('Transparency')}
          />
          <LegalLinks />
        </Column>
      }
    />
  );
}
