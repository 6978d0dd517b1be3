import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useNavigator } from '../../ui/navigation';

/** The buttons that open the terms and the privacy policy. They belong in a wrapping `Row`. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigator();
  return (
    <>
      {(['terms', 'privacy'] as const).map(document => (
        <Button
          key={document}
          variant="text"
          label={t(document)}
          onPress={() => navigate('Legal', { document })}
        />
      ))}
    </>
  );
}
