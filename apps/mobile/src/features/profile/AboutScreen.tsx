import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { useOpenUrl } from '../../ui/use-open-url';

const APP_NAME = 'Steadykin';

const CREDITS = [
  { id: 'places', name: 'GeoNames', url: 'https://www.geonames.org' },
  { id: 'milestones', name: 'CDC', url: 'https://www.cdc.gov' },
  { id: 'typeface', name: 'Atkinson Hyperlegible Next', url: null },
  { id: 'icons', name: 'Material Design Icons', url: null },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const openUrl = useOpenUrl();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')}>
      <Column align="center" gap="xs">
        <Logo size={72} />
        <AppText variant="title">{APP_NAME}</AppText>
        {version ? <AppText color="muted">{t('about.version', { version })}</AppText> : null}
      </Column>
      <AppText>{t('about.content')}</AppText>
      <Section title={t('about.credits')}>
        <RowGroup>
          {CREDITS.map(({ id, name, url }) => (
            <ListRow
              key={id}
              title={name}
              description={t(`credits.${id}`)}
              trailing={url && <Icon name="open-in-new" size={20} color="muted" />}
              onPress={url ? () => openUrl(url) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
      <AppText variant="caption" color="muted">
        {t('about.trademarks')}
      </AppText>
    </Screen>
  );
}
