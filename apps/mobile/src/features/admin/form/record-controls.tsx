import { ROLES, type Area, type Role } from '@steadykin/domain/account';
import { SCHEDULE_TEMPLATE_IDS } from '@steadykin/domain/visual-schedules';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCountryName, listCountryOptions } from '../../../i18n/countries';
import { useLanguage } from '../../../i18n/language';
import { selectUser } from '../../../sync/session';
import { useAppSelector } from '../../../sync/store-types';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { ChoiceRow, ListRow, RowGroup } from '../../../ui/ListRow';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SPACING } from '../../../ui/tokens';
import { useLazyGeocodeAreaQuery } from '../../account/endpoints';
import { getGuideQueryOptions, useListGuidesQuery } from '../../guides/endpoints';
import { getOptionLetter } from '../../rbt-study/QuestionView';
import { getOptionLabel } from '../record-appearance';
import {
  FieldFrame,
  FieldInput,
  NumberControl,
  SelectControl,
  TextControl,
} from './basic-controls';
import type { ControlProps } from './field-text';
import { getCurrencyDigitCount, parsePriceMinor } from './numbers';
import { useDraftFormContext } from './use-draft-form';

const MAX_GEOCODE_QUERY_LENGTH = 120;
const GUIDE_LIST_MAX_AGE_SEC = 60;

/** For a control that edits a second field of the record. */
function useSiblingField(name: string): ControllerRenderProps {
  return useController({ control: useDraftFormContext().form.control, name })
    .field as ControllerRenderProps;
}

export function PriceControl({ onChange, ...control }: ControlProps<number>): ReactElement {
  const { t } = useTranslation('admin');
  const { draft, problems } = useDraftFormContext();
  const digitCount = getCurrencyDigitCount(String(draft.currency));
  const [typedText, setTypedText] = useState<string>();
  const value = control.value ?? null;
  const storedText = value === null ? '' : (value / 10 ** digitCount).toFixed(digitCount);

  // A typed amount keeps its meaning when the currency changes to one with other decimals.
  const convertTypedText = useEffectEvent(
    () => typedText !== undefined && onChange(parsePriceMinor(typedText, digitCount))
  );
  useEffect(() => void convertTypedText(), [digitCount]);

  return (
    <FieldInput
      control={control}
      keyboardType="decimal-pad"
      value={typedText ?? storedText}
      onChangeText={text => {
        setTypedText(text);
        onChange(parsePriceMinor(text, digitCount));
      }}
      // The schema's limits are in minor units, so its message would mislead.
      errorText={
        problems.some(({ path }) => path === control.path) ? t('form.invalidPrice') : undefined
      }
    />
  );
}

export function CountryControl(props: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const countries = useMemo(() => listCountryOptions(language), [language]);
  return (
    <SelectControl
      {...props}
      options={
        props.field.absence
          ? [{ value: null, label: t('form.everyCountry') }, ...countries]
          : countries
      }
    />
  );
}

export function GuideControl(props: ControlProps<string>): ReactElement {
  const guides =
    useListGuidesQuery(useLanguage(), getGuideQueryOptions(GUIDE_LIST_MAX_AGE_SEC)).currentData
      ?.items ?? [];
  return (
    <SelectControl
      {...props}
      options={guides.map(guide => ({ value: guide.slug, label: guide.title }))}
    />
  );
}

export function ScheduleTemplateControl(props: ControlProps<string>): ReactElement {
  const { t } = useTranslation('admin');
  const templates = SCHEDULE_TEMPLATE_IDS.map(value => ({
    value,
    label: getOptionLabel(t, 'guides', props.field.name, value),
  }));
  return (
    <SelectControl {...props} options={[{ value: null, label: t('form.none') }, ...templates]} />
  );
}

export function RolesControl({ onChange, ...control }: ControlProps<Role[]>): ReactElement {
  const { t } = useTranslation();
  const roles = control.value ?? [];
  return (
    <FieldFrame control={control} hasLabel>
      <RowGroup>
        {ROLES.map(role => (
          <ChoiceRow
            key={role}
            role="checkbox"
            title={t(`roles.${role}`)}
            isChecked={roles.includes(role)}
            onChange={isChecked =>
              onChange(ROLES.filter(other => (other === role ? isChecked : roles.includes(other))))
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

/** Edits `lat` and `lng`, by hand or from the town or postcode in `addressText`. */
export function LocationControl(props: ControlProps<number>): ReactElement {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const country = useAppSelector(selectUser)?.country ?? undefined;
  const address = String(useDraftFormContext().draft.addressText).trim();
  const longitude = useSiblingField('lng');
  const approximation = useSiblingField('isApproximate');
  const [geocodeArea, search] = useLazyGeocodeAreaQuery();
  const [candidates, setCandidates] = useState<Area[]>();

  function applyArea({ lat, lng }: Area): void {
    props.onChange(lat);
    longitude.onChange(lng);
    approximation.onChange(true);
    setCandidates(undefined);
  }

  // The geocoder knows towns and postcodes, so leading parts such as the street are dropped in turn.
  async function locateAddress(): Promise<void> {
    const parts = address.split(',');
    for (let index = 0; index < parts.length; index++) {
      const q = parts.slice(index).join(',').trim().slice(-MAX_GEOCODE_QUERY_LENGTH);
      const { data, error } = q ? await geocodeArea({ q, country }) : {};
      if (error) return;
      const [first, second] = data?.items ?? [];
      if (first) return second ? setCandidates(data?.items) : applyArea(first);
    }
    setCandidates([]);
  }

  return (
    <Column>
      <Button
        variant="tonal"
        icon="map-search-outline"
        label={t('form.locate')}
        isDisabled={!address}
        isBusy={search.isFetching}
        onPress={() => void locateAddress()}
      />
      <ErrorNotice error={search.error} />
      {candidates?.length === 0 && <Notice tone="pending" text={t('form.notLocated')} />}
      {candidates && candidates.length > 0 && (
        <RowGroup>
          {candidates.map(area => (
            <ListRow
              key={`${area.lat} ${area.lng}`}
              title={area.name}
              description={getCountryName(area.country, language)}
              onPress={() => applyArea(area)}
            />
          ))}
        </RowGroup>
      )}
      <Row align="flex-start">
        <Column grows>
          <NumberControl {...props} isSigned />
        </Column>
        <Column grows>
          <NumberControl
            field={props.field}
            path="lng"
            label={t('fields.lng')}
            value={longitude.value}
            onChange={longitude.onChange}
            isSigned
          />
        </Column>
      </Row>
    </Column>
  );
}

/** Edits a question's `options`, `optionExplanations` and `correctIndex` together. */
export function AnswerOptionsControl({
  field,
  label,
  value,
  onChange,
}: ControlProps<string[]>): ReactElement {
  const { t } = useTranslation('admin');
  const explanations = useSiblingField('optionExplanations');
  const correct = useSiblingField('correctIndex');
  const options = value ?? [];
  const replaceAt = (texts: string[], index: number, text: string | null): string[] =>
    texts.map((other, otherIndex) => (otherIndex === index ? (text ?? '') : other));
  return (
    <Column>
      <AppText variant="heading">{label}</AppText>
      <FieldFrame
        hasLabel
        control={{
          field,
          path: 'correctIndex',
          label: t('fields.correctIndex'),
          value: correct.value,
        }}
      >
        <SegmentedControl<number | null>
          options={options.map((_option, index) => ({
            value: index,
            label: getOptionLetter(index),
          }))}
          value={correct.value}
          onChange={correct.onChange}
        />
      </FieldFrame>
      {options.map((option, index) => {
        const letter = getOptionLetter(index);
        return (
          <Card
            key={index}
            tone={correct.value === index ? 'correct' : undefined}
            style={{ gap: SPACING.md }}
          >
            <TextControl
              field={{
                ...field,
                kind: 'text',
                maxLength:
                  field.kind === 'list' && field.item.kind === 'text'
                    ? field.item.maxLength
                    : undefined,
              }}
              path={`options.${index}`}
              label={t('form.option', { letter })}
              value={option}
              onChange={text => onChange(replaceAt(options, index, text))}
            />
            <TextControl
              field={{ ...field, kind: 'multiline' }}
              path={`optionExplanations.${index}`}
              label={t('form.explanation', { letter })}
              value={explanations.value[index]}
              onChange={text => explanations.onChange(replaceAt(explanations.value, index, text))}
            />
          </Card>
        );
      })}
    </Column>
  );
}
