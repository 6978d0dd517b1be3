import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { shareDataExport } from './thunks';

export function DataControlsScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function exportData(): Promise<void> {
    setIsExporting(true);
    setError(undefined);
    await dispatch(shareDataExport()).catch(setError);
    setIsExporting(false);
  }

  return (
    <Screen title={t('title')}>
      <Card>
        <Row gap="md">
          <IconTile name="download-outline" />
          <AppText variant="heading">{t('export.title')}</AppText>
        </Row>
        <AppText color="muted">{t('export.text')}</AppText>
        <ErrorNotice error={error} />
        <Button
          variant="tonal"
          label={t('export.action')}
          isBusy={isExporting}
          onPress={exportData}
        />
      </Card>
      <Card>
        <Row gap="md">
          <IconTile name="account-remove-outline" tone="urgent" />
          <AppText variant="heading">{t('deletion.title')}</AppText>
        </Row>
        <AppText color="muted">{t('deletion.summary')}</AppText>
        <Button
          variant="urgentText"
          label={t('deletion.action')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      <Button
        variant="text"
        label={t('common:privacy')}
        onPress={() => navigate('Legal', { document: 'privacy' })}
      />
    </Screen>
  );
}
