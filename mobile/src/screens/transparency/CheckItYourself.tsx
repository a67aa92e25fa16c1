import { requestFor } from '@charity/rules/contract/endpoint';
import { downloadCsv, downloadJson } from '@charity/rules/contract/transparency';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { Row } from '../../components/common/Stack';
import { showError } from '../../components/common/toast';
import { serverUrl } from '../../services/api';

export const openLink = (url: string) => void Linking.openURL(url).catch(showError);

interface Props {
  /** Left out, the downloads hold every month. */
  month?: string;
  disabled?: boolean;
  children?: ReactNode;
}

export function CheckItYourself({ month, disabled, children }: Props) {
  const { t } = useTranslation();
  const downloads = [
    ['CSV', downloadCsv],
    ['JSON', downloadJson],
  ] as const;
  return (
    <Section title={t('transparency.check.title')}>
      <Card>
        <AppText variant="small" tone="muted">
          {t('transparency.check.hint')}
        </AppText>
        {children}
        <Row gap="sm">
          {downloads.map(([format, target]) => (
            <Button
              key={format}
              look="secondary"
              size="small"
              icon="download-outline"
              label={format}
              aria-label={t('transparency.check.download', { format })}
              disabled={disabled}
              style={{ flex: 1 }}
              onPress={() => openLink(serverUrl(requestFor(target, { query: { month } }).url))}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
