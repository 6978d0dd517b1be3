import type { SignInResult } from '@steadykin/domain/account';
import { useLanguage } from '@steadykin/mobile/src/i18n/language';
import { useServices } from '@steadykin/mobile/src/platform/services';
import { startSession } from '@steadykin/mobile/src/sync/session-thunks';
import { useAppDispatch } from '@steadykin/mobile/src/sync/store-types';
import { Button } from '@steadykin/mobile/src/ui/Button';
import { Row, Section } from '@steadykin/mobile/src/ui/layout';
import { ErrorNotice } from '@steadykin/mobile/src/ui/Notice';
import { useOpenUrl } from '@steadykin/mobile/src/ui/use-open-url';
import axios from 'axios';
import { useState, type ReactElement } from 'react';

const PERSONAS = ['caregiver', 'applicant', 'staff'];

export function DemoSignIn(): ReactElement {
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const language = useLanguage();
  const { apiUrl } = useServices();
  const [error, setError] = useState<unknown>();

  async function signInAs(persona: string): Promise<void> {
    const { data } = await axios.post<SignInResult>(`${apiUrl}/dev/sessions`, {
      persona,
      language,
    });
    await dispatch(startSession(data));
  }

  return (
    <Section title="Development only">
      <Row wraps>
        {PERSONAS.map(persona => (
          <Button
            key={persona}
            variant="tonal"
            label={`Demo ${persona}`}
            onPress={() => signInAs(persona).catch(setError)}
          />
        ))}
        <Button
          variant="outlined"
          icon="inbox"
          label="Dev inbox"
          onPress={() => openUrl(`${apiUrl}/dev/inbox`)}
        />
      </Row>
      <ErrorNotice error={error} />
    </Section>
  );
}
