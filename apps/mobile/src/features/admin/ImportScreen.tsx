import {
  isSheetType,
  type ImportReport,
  type ImportRequest,
  type SheetType,
} from '@steadykin/domain/admin';
import { RESOURCE_TYPES } from '@steadykin/domain/resources';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCountryOptions } from '../../i18n/countries';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Section } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { SelectRow } from '../../ui/OptionSheet';
import { Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useImportSheetMutation } from './endpoints';
import { ColumnMatcher, getColumnLabel, ImportCounts, RowReportCard } from './import-panels';
import { getOptionLabel } from './record-appearance';
import { UnknownTypeScreen } from './UnknownTypeScreen';
import { UploadStatus, useUpload } from './upload-state';

// Android reports CSV files under several types.
const SHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

interface ImportState {
  fileName: string;
  request: ImportRequest;
  /** Absent until the server has read the file. */
  report?: ImportReport;
}

function ResourceDefaults({
  request,
  onChange,
}: {
  request: ImportRequest;
  onChange(change: Partial<ImportRequest>): void;
}): ReactElement {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const typeOptions = RESOURCE_TYPES.map(value => ({
    value,
    label: getOptionLabel(t, 'resources', 'type', value),
  }));
  return (
    <Section title={t('import.defaults')}>
      <RowGroup>
        <SelectRow
          title={t('fields.country')}
          options={listCountryOptions(language)}
          value={request.country}
          onChange={country => onChange({ country })}
        />
        <SelectRow
          title={t('fields.type')}
          options={typeOptions}
          value={request.resourceType}
          onChange={resourceType => onChange({ resourceType })}
        />
      </RowGroup>
    </Section>
  );
}

function SheetImport({ type }: { type: SheetType }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { goBack } = useNavigator();
  const { formatNumber } = useFormatters();
  const country = useAppSelector(selectUser)?.country ?? 'US';
  const upload = useUpload();
  const [importSheet, { error, isLoading }] = useImportSheetMutation();
  const [state, setState] = useState<ImportState>();
  const [tab, setTab] = useState<'rows' | 'columns'>('rows');
  const report = state?.report;
  const isCommitted = state?.request.isDryRun === false;
  const missingColumns =
    report?.columns.filter(column => column.isRequired && !column.header) ?? [];
  const showsRows = tab === 'rows' && !isLoading;
  const changeCount = report ? report.createdCount + report.updatedCount : 0;

  async function runImport(fileName: string, request: ImportRequest): Promise<void> {
    const { data } = await importSheet({ type, ...request });
    if (!data) return;
    setState({ fileName, request, report: data });
    if (!request.isDryRun) setTab('rows');
    if (data.columns.some(column => column.isRequired && !column.header)) setTab('columns');
  }

  function changeRequest(change: Partial<ImportRequest>): void {
    if (state) void runImport(state.fileName, { ...state.request, ...change });
  }

  async function pickSheet(): Promise<void> {
    const result = await upload.pickAndUpload('sheet', SHEET_MIME_TYPES);
    if (!result) return;
    const request: ImportRequest = {
      uploadKey: result.key,
      country,
      resourceType: 'service',
      isDryRun: true,
    };
    setState({ fileName: result.fileName, request });
    setTab('rows');
    await runImport(result.fileName, request);
  }

  const header = state && report && (
    <Column>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={state.fileName}
          description={t('import.chooseAnother')}
          onPress={() => void pickSheet()}
        />
      </RowGroup>
      {isCommitted ? (
        <Notice tone="correct" icon="check-circle-outline" text={t('import.finished')} />
      ) : (
        <SegmentedControl
          options={(['rows', 'columns'] as const).map(value => ({
            value,
            label: t(`import.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {missingColumns.length > 0 && (
        <Notice
          tone="pending"
          text={t('import.missing', {
            names: missingColumns.map(({ name }) => getColumnLabel(t, name)).join(', '),
          })}
        />
      )}
      {isLoading ? (
        <Skeleton />
      ) : tab === 'columns' ? (
        <>
          <ColumnMatcher
            report={report}
            onChange={headerByColumn => changeRequest({ headerByColumn })}
          />
          {type === 'resources' && (
            <ResourceDefaults request={state.request} onChange={changeRequest} />
          )}
        </>
      ) : (
        <>
          <ImportCounts report={report} />
          {report.rows.length > 0 && <AppText variant="heading">{t('import.problems')}</AppText>}
        </>
      )}
    </Column>
  );
  const samples = showsRows && report && report.sampleTitles.length > 0 && (
    <Section title={t('import.samples')}>
      <RowGroup>
        {report.sampleTitles.map((title, index) => (
          <ListRow key={index} title={title} />
        ))}
      </RowGroup>
    </Section>
  );
  const footer = (
    <>
      <UploadStatus upload={upload} />
      <ErrorNotice error={error} />
      {isCommitted && <Button label={t('common:done')} onPress={goBack} />}
      {report && !isCommitted && (
        <Button
          label={t('import.commit', { number: formatNumber(changeCount) })}
          isDisabled={changeCount === 0}
          isBusy={isLoading}
          onPress={() => changeRequest({ isDryRun: false })}
        />
      )}
      {!report && (
        <Button
          icon="file-table-outline"
          label={t('import.choose')}
          isBusy={isLoading || upload.fraction !== undefined}
          onPress={() => void pickSheet()}
        />
      )}
    </>
  );

  return (
    <Screen
      title={`${t('import.title')} · ${t(`types.${type}`)}`}
      isScrollable={!report}
      footer={footer}
    >
      {report ? (
        <List
          data={showsRows ? report.rows : []}
          renderItem={({ item }) => <RowReportCard row={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={samples || null}
        />
      ) : isLoading ? (
        <Skeleton />
      ) : (
        <>
          <EmptyState
            icon="file-table-outline"
            title={t('import.introTitle')}
            text={t('import.introText')}
          />
          <Notice text={t('import.templateHint')} />
        </>
      )}
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { type } = useRouteParams<'AdminImport'>();
  return isSheetType(type) ? <SheetImport key={type} type={type} /> : <UnknownTypeScreen />;
}
