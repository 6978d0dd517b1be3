import { INTERESTS, ROLES, type Role } from '@steadykin/domain/account';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCountryOptions } from '../../i18n/countries';
import { useLanguage } from '../../i18n/language';
import { Chip } from '../../ui/Chip';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { ChoiceRow, RowGroup } from '../../ui/ListRow';
import { SelectRow } from '../../ui/OptionSheet';

const ROLE_ICONS: Record<Role, IconName> = {
  caregiver: 'heart-outline',
  specialist: 'briefcase-outline',
  rbt_applicant: 'school-outline',
  other: 'account-outline',
};

interface FieldProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

export function RoleField({ value, onChange }: FieldProps<Role>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  return (
    <RowGroup>
      {ROLES.map(role => (
        <ChoiceRow
          key={role}
          role="radio"
          icon={ROLE_ICONS[role]}
          title={t(`common:roles.${role}`)}
          description={t(`roleDescriptions.${role}`)}
          isChecked={role === value}
          onChange={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}

export function InterestsField({ value, onChange }: FieldProps<string[]>): ReactElement {
  const { t } = useTranslation();
  const interests = value ?? [];
  return (
    <Row wraps style={{ rowGap: 0 }}>
      {INTERESTS.map(interest => {
        const isSelected = interests.includes(interest);
        const toggledInterests = isSelected
          ? interests.filter(other => other !== interest)
          : [...interests, interest];
        return (
          <Chip
            key={interest}
            label={t(`interests.${interest}`)}
            isSelected={isSelected}
            onPress={() => onChange(toggledInterests)}
          />
        );
      })}
    </Row>
  );
}

export function CountryRow({ value, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const options = useMemo(() => listCountryOptions(language), [language]);
  return (
    <SelectRow
      title={t('country')}
      icon="earth"
      options={options}
      value={value ?? undefined}
      onChange={onChange}
    />
  );
}
