import {
  isSheetType,
  type RecordSort,
  type RecordSummary,
  type RecordType,
  type SheetType,
} from '@steadykin/domain/admin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../sync/store-types';
import { Button, IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { AdminList } from './AdminList';
import { useListAdminRecordsInfiniteQuery, useMovePathStepMutation } from './endpoints';
import { isRecordType, RECORD_ICONS } from './record-appearance';
import { RecordRow } from './RecordRow';
import { shareExport } from './transfers';
import { UnknownTypeScreen } from './UnknownTypeScreen';
import { useActionReport } from './use-action-report';
import { TIME_SORTS, useListFilters } from './use-list-filters';

function listSorts(type: RecordType): [RecordSort, ...RecordSort[]] {
  if (type === 'path-steps') return ['position', 'newest', 'title'];
  return type === 'crisis-numbers' || type === 'guides'
    ? ['title', ...TIME_SORTS]
    : [...TIME_SORTS, 'title'];
}

function SheetChips({ type }: { type: SheetType }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const reportAction = useActionReport();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecords(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    await reportAction(
      dispatch(shareExport(type)).then(
        () => ({}),
        (error: unknown) => ({ error })
      )
    );
    setIsExporting(false);
  }

  return (
    <>
      <Chip
        label={t('import.title')}
        icon="tray-arrow-down"
        onPress={() => navigate('AdminImport', { type })}
      />
      <Chip
        label={t(isExporting ? 'common:loading' : 'list.export')}
        icon="tray-arrow-up"
        onPress={() => void exportRecords()}
      />
    </>
  );
}

function MoveButtons({
  step: { id, title },
  isFirst,
  isLast,
}: {
  step: RecordSummary;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation('admin');
  const reportAction = useActionReport();
  const [moveStep, { isLoading }] = useMovePathStepMutation();
  return (
    <Column gap="none">
      <IconButton
        icon="arrow-up"
        label={t('form.moveUp', { name: title })}
        isDisabled={isFirst || isLoading}
        onPress={() => void reportAction(moveStep({ id, direction: 'up' }))}
      />
      <IconButton
        icon="arrow-down"
        label={t('form.moveDown', { name: title })}
        isDisabled={isLast || isLoading}
        onPress={() => void reportAction(moveStep({ id, direction: 'down' }))}
      />
    </Column>
  );
}

function RecordList({ type }: { type: RecordType }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { navigate } = useNavigator();
  const { q, sort, renderControls } = useListFilters(listSorts(type));
  const query = useListAdminRecordsInfiniteQuery({ type, q, sort });
  const records = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const isReorderable = sort === 'position' && !q;
  return (
    <Screen
      title={t(`types.${type}`)}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t(`newRecord.${type}`)}
          onPress={() => navigate('AdminNewRecord', { type })}
        />
      }
    >
      <AdminList
        query={query}
        data={records}
        controls={renderControls(
          t('common:search'),
          isSheetType(type) && <SheetChips type={type} />
        )}
        isSearching={Boolean(q)}
        emptyState={{
          icon: RECORD_ICONS[type],
          title: t('list.emptyTitle'),
          text: t('list.emptyText'),
        }}
        keyExtractor={record => record.id}
        renderItem={({ item: record, index }) => (
          <RecordRow
            type={type}
            record={record}
            actions={
              isReorderable && (
                <MoveButtons
                  step={record}
                  isFirst={index === 0}
                  isLast={index === records.length - 1 && !query.hasNextPage}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}

export function RecordListScreen(): ReactElement {
  const { type } = useRouteParams<'AdminRecords'>();
  return isRecordType(type) ? <RecordList key={type} type={type} /> : <UnknownTypeScreen />;
}
