import { legalPage } from '@charity/rules/contract/operatorDetails';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { serverUrl } from '../../services/api';

export function LegalLinks() {
  const { t, i18n } = useTranslation();
  return (
    <Row wrap justify="center">
      {legalPage.options.map((page) => (
        <Button
          key={page}
          role="link"
          look="text"
          size="small"
          label={t(`legal.${page}`)}
          onPress={() => void Linking.openURL(serverUrl(`/${page}?lang=${i18n.language}`)).catch(showError)}
        />
      ))}
    </Row>
  );
}
