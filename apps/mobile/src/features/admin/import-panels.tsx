import { findSupportedLanguage } from '@steadykin/domain';
import type { ImportReport, RowReport } from '@steadykin/domain/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { SelectRow } from '../../ui/OptionSheet';
import type { Tone } from '../../ui/palette';
import { SPACING } from '../../ui/tokens';
import { getFieldLabel } from './form/field-text';
import { translateRuntimeKey, type AdminTranslator } from './runtime-keys';

const COUNT_TONES = {
  createdCount: 'correct',
  updatedCount: 'primary',
  unchangedCount: 'neutral',
  skippedCount: 'urgent',
} satisfies Record<string, Tone>;

/** A column is named after its field, with a suffix such as `_A` for an option or `_es` for a language. */
export function getColumnLabel(t: AdminTranslator, column: string): string {
  const [name = '', suffix] = column.split('_');
  if (!suffix) return getFieldLabel(t, name);
  const language = findSupportedLanguage(suffix);
  return language
    ? `${getFieldLabel(t, name)} (${LANGUAGE_NAMES[language]})`
    : translateRuntimeKey(t, `form.${name}`, { letter: suffix });
}

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('admin');
  const { formatNumber } = useFormatters();
  return (
    <Row wraps align="stretch">
      {(Object.keys(COUNT_TONES) as (keyof typeof COUNT_TONES)[]).map(name => (
        <Card
          key={name}
          tone={report[name] > 0 ? COUNT_TONES[name] : undefined}
          style={{ flexGrow: 1, flexBasis: 136, padding: SPACING.md }}
        >
          <Row accessible align="baseline" wraps>
            <AppText variant="title" role="none">
              {formatNumber(report[name])}
            </AppText>
            <AppText variant="label">{t(`import.${name}`)}</AppText>
          </Row>
        </Card>
      ))}
    </Row>
  );
}

interface ColumnMatcherProps {
  report: ImportReport;
  onChange(headerByColumn: Record<string, string>): void;
}

export function ColumnMatcher({
  report: { headers, columns },
  onChange,
}: ColumnMatcherProps): ReactElement {
  const { t } = useTranslation('admin');
  const headerOptions = headers.map(header => ({ value: header, label: header }));

  // A header feeds one column, so choosing it releases the column that had it.
  function assignHeader(columnName: string, chosenHeader: string | null): void {
    const others = columns.flatMap(({ name, header }) =>
      header && header !== chosenHeader && name !== columnName ? [[name, header]] : []
    );
    onChange(Object.fromEntries(chosenHeader ? [...others, [columnName, chosenHeader]] : others));
  }

  return (
    <RowGroup>
      {columns.map(({ name, header, isRequired }) => (
        <SelectRow<string | null>
          key={name}
          icon={header ? 'check' : isRequired ? 'alert-circle-outline' : 'minus'}
          title={getColumnLabel(t, name)}
          options={
            isRequired
              ? headerOptions
              : [{ value: null, label: t('import.notUsed') }, ...headerOptions]
          }
          value={header}
          onChange={chosenHeader => assignHeader(name, chosenHeader)}
        />
      ))}
    </RowGroup>
  );
}

export function RowReportCard({ row }: { row: RowReport }): ReactElement {
  const { t } = useTranslation('admin');
  const { rowNumber, sheetName, title, isSkipped, problems } = row;
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row isSpaced wraps>
        <AppText variant="label" color="muted">
          {[sheetName, t('import.row', { number: rowNumber })].filter(Boolean).join(' · ')}
        </AppText>
        <Tag
          label={t(isSkipped ? 'import.skippedCount' : 'import.warning')}
          tone={isSkipped ? 'urgent' : 'pending'}
        />
      </Row>
      {title ? (
        <AppText variant="bodyStrong" numberOfLines={2} direction={getTextDirection(title)}>
          {title}
        </AppText>
      ) : null}
      <Column gap="none">
        {problems.map(({ column, code, value, detail }, index) => (
          <AppText key={index} variant="caption" color={isSkipped ? 'urgent' : 'pending'}>
            {code === 'other'
              ? detail
              : t(`rowProblems.${code}`, { column: column && getColumnLabel(t, column), value })}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}
