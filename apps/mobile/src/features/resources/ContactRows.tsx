import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useOpenUrl } from '../../ui/use-open-url';
import { createPhoneUrl, getDisplayUrl } from './links';

/** Keeps the parts of a phone number or domain in order within right-to-left text. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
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
          description={isolateLeftToRight(phone)}
          icon="phone-outline"
          onPress={() => openUrl(createPhoneUrl(phone))}
        />
      ) : null}
      {website ? (
        <ListRow
          title={t('website')}
          description={isolateLeftToRight(getDisplayUrl(website))}
          icon="web"
          onPress={() => openUrl(website)}
        />
      ) : null}
      {children}
    </RowGroup>
  );
}
