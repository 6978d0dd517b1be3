import { LANGUAGES, type Language } from '@steadykin/domain';
import type { RecordValues } from '@steadykin/domain/admin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../i18n/language';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/Chip';
import type { IconName } from '../../../ui/Icon';
import { Column, Divider, Row } from '../../../ui/layout';
import { FieldError } from '../../../ui/TextField';
import { FieldControl } from './FieldControl';
import { describePath, getFieldLabel } from './field-text';
import { isBlank, type Field } from './fields';
import { DraftFormContext, useDraftFormContext, type DraftForm } from './use-draft-form';

const MAX_NAMED_PROBLEM_COUNT = 3;
/** Edited by the control of another field. */
const EMBEDDED_FIELDS = ['lng', 'correctIndex', 'optionExplanations'];
/** Shown first and in this order, where staff need another order than the schema's. */
const LEADING_FIELDS: Record<string, string[]> = {
  videos: ['videoKey', 'durationSec', 'posterKey'],
  resources: ['name', 'type', 'addressText'],
  questions: ['stem', 'taskCode', 'pool'],
  products: ['imageKey'],
};

function RootField({ field }: { field: Field }): ReactElement {
  const { t } = useTranslation('admin');
  const { form, language } = useDraftFormContext();
  const { value, onChange } = useController({ control: form.control, name: field.name }).field;
  const label = getFieldLabel(t, field.name);
  if (field.kind !== 'localized')
    return (
      <FieldControl
        field={field}
        path={field.name}
        label={label}
        value={value}
        onChange={onChange}
      />
    );

  const translations = (value ?? {}) as RecordValues;
  return (
    <FieldControl
      key={language}
      field={{
        ...field.item,
        isRequired: field.isRequired && field.item.isRequired && language === 'en',
      }}
      path={`${field.name}.${language}`}
      label={label}
      value={translations[language]}
      onChange={translation => onChange({ ...translations, [language]: translation })}
    />
  );
}

export function LanguageTabs({ draftForm }: { draftForm: DraftForm }): ReactElement | null {
  const { t } = useTranslation('admin');
  const { fields, draft, problems, language, setLanguage } = draftForm;
  const localizedFields = fields.filter(field => field.kind === 'localized');
  if (localizedFields.length === 0) return null;

  function getStatusIcon(candidate: Language): IconName {
    if (problems.some(({ path }) => path.split('.')[1] === candidate)) return 'alert-circle';
    const hasText = localizedFields.some(
      ({ name }) => !isBlank((draft[name] as RecordValues | null)?.[candidate])
    );
    return hasText ? 'check-circle' : 'circle-outline';
  }

  return (
    <Column gap="xs">
      <Row wraps gap="xs" style={{ rowGap: 0 }}>
        {LANGUAGES.map(candidate => (
          <Chip
            key={candidate}
            label={LANGUAGE_NAMES[candidate]}
            icon={getStatusIcon(candidate)}
            isSelected={candidate === language}
            onPress={() => setLanguage(candidate)}
          />
        ))}
      </Row>
      {language !== 'en' && (
        <AppText variant="caption" color="muted">
          {t('form.translationHint')}
        </AppText>
      )}
    </Column>
  );
}

/** The controls of every field in a schema: first those with translations, then the rest. */
export function SchemaFields({ draftForm }: { draftForm: DraftForm }): ReactElement {
  const { fields, type } = draftForm;
  const leadingNames = LEADING_FIELDS[type] ?? [];
  const localizedFields = fields.filter(field => field.kind === 'localized');
  const sharedFields = [
    ...leadingNames.flatMap(name => fields.filter(field => field.name === name)),
    ...fields.filter(
      ({ name, kind }) =>
        kind !== 'localized' && !leadingNames.includes(name) && !EMBEDDED_FIELDS.includes(name)
    ),
  ];
  return (
    <DraftFormContext value={draftForm}>
      <Column gap="lg">
        <LanguageTabs draftForm={draftForm} />
        {localizedFields.map(field => (
          <RootField key={field.name} field={field} />
        ))}
        {localizedFields.length > 0 && <Divider />}
        {sharedFields.map(field => (
          <RootField key={field.name} field={field} />
        ))}
      </Column>
    </DraftFormContext>
  );
}

/** Names the invalid fields beside the submit button, since they may be scrolled out of view. */
export function ProblemSummary({
  draftForm: { problems },
}: {
  draftForm: DraftForm;
}): ReactElement | null {
  const { t } = useTranslation('admin');
  if (problems.length === 0) return null;
  const names = problems
    .slice(0, MAX_NAMED_PROBLEM_COUNT)
    .map(({ path }) => describePath(t, path.split('.')));
  const ellipsis = problems.length > MAX_NAMED_PROBLEM_COUNT ? '…' : '';
  return <FieldError text={t('form.checkFields', { names: names.join(', ') + ellipsis })} />;
}
