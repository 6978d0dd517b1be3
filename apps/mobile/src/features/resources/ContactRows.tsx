import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useOpenUrl } from '../../ui/use-open-url';
import { createPhoneUrl, getDisplayUrl } from './links';

/** Lays out `text` in its own direction, so that a number or address keeps its order in Arabic. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

interface ContactRowsProps {
  phone: string | null;
  website: string | null;
  children?: ReactNode;
}

export function ContactRows({ phone, website, children }: ContactRowsProps): ReactElement {
  const { t } = useTranslation('resources');
  const openUrl = useOpenUrl();
  return (
    <RowGroup>
      {phone ? (
        <ListRow
          title={t('call')}
          description={isolateText(phone)}
          icon="phone-outline"
          onPress={() => openUrl(createPhoneUrl(phone))}
        />
      ) : null}
      {website ? (
        <ListRow
          title={t('website')}
          description={isolateText(getDisplayUrl(website))}
          icon="web"
          onPress={() => openUrl(website)}
        />
      ) : null}
      {children}
    </RowGroup>
  );
}
