import { isReviewable, type AdminRecord, type RecordType } from '@steadykin/domain/admin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Column, Row } from '../../ui/layout';
import { useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { FieldError } from '../../ui/TextField';
import { useRetainedValue } from '../../ui/use-retained-value';
import { ConflictSheet, FeedStatusPanel, FeedSuggestions, ReviewPanel } from './editor-panels';
import { useDeleteAdminRecordMutation, useGetAdminRecordQuery } from './endpoints';
import { LanguageTabs, ProblemSummary, SchemaFields } from './form/SchemaFields';
import { isRecordType, WIDE_CONTENT_WIDTH } from './record-appearance';
import { RecordPreview } from './RecordPreview';
import { UnknownTypeScreen } from './UnknownTypeScreen';
import { useActionReport } from './use-action-report';
import { useRecordEditor } from './use-record-editor';

const MIN_TWO_PANE_WIDTH = 720;

function RecordEditor({ type, record }: { type: RecordType; record?: AdminRecord }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirm();
  const reportAction = useActionReport();
  const [deleteRecord] = useDeleteAdminRecordMutation();
  const editor = useRecordEditor(type, record);
  const { draftForm, base, hasChanges, conflicts, error } = editor;
  const [hasPreviewPane, setHasPreviewPane] = useState(false);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const preview = (
    <RecordPreview
      type={type}
      draftForm={draftForm}
      review={hasChanges ? null : (base?.review ?? null)}
    />
  );

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteText'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportAction(deleteRecord({ type, id }), t('editor.deleted'))))
      editor.closeEditor();
  }

  const footer = (
    <>
      <ProblemSummary draftForm={draftForm} />
      {error ? <FieldError text={getErrorText(error)} /> : null}
      {base?.review && hasChanges && (
        <AppText variant="caption" color="pending">
          {t('review.clearedBySave')}
        </AppText>
      )}
      <Row align="stretch">
        {!hasPreviewPane && (
          <Button
            variant="outlined"
            label={t('editor.preview')}
            style={{ flex: 1 }}
            onPress={() => setIsPreviewOpen(true)}
          />
        )}
        <Button
          label={t(base ? 'common:save' : 'editor.publish')}
          style={{ flex: 1 }}
          isDisabled={draftForm.isUploading}
          isBusy={draftForm.form.formState.isSubmitting}
          onPress={() => void editor.saveRecord()}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t(record ? `types.${type}` : `newRecord.${type}`)}
      maxWidth={WIDE_CONTENT_WIDTH}
      footer={footer}
      headerAction={
        base && (
          <IconButton
            icon="trash-can-outline"
            label={t('common:delete')}
            onPress={() => void confirmDeletion(base.id)}
          />
        )
      }
    >
      <Row
        align="flex-start"
        gap="xl"
        onLayout={event => setHasPreviewPane(event.nativeEvent.layout.width >= MIN_TWO_PANE_WIDTH)}
      >
        <Column grows gap="lg">
          {type === 'feeds' &&
            (base ? (
              <FeedStatusPanel record={base} hasChanges={hasChanges} />
            ) : (
              <FeedSuggestions draftForm={draftForm} />
            ))}
          <SchemaFields draftForm={draftForm} />
          {base && isReviewable(type) && (
            <ReviewPanel
              type={type}
              record={base}
              hasChanges={hasChanges}
              onChange={editor.setBase}
            />
          )}
        </Column>
        {hasPreviewPane && (
          <Column grows>
            <AppText variant="heading">{t('editor.previewTitle')}</AppText>
            {preview}
          </Column>
        )}
      </Row>
      {isPreviewOpen && (
        <Sheet title={t('editor.previewTitle')} onClose={() => setIsPreviewOpen(false)}>
          <LanguageTabs draftForm={draftForm} />
          {preview}
        </Sheet>
      )}
      {conflicts && <ConflictSheet conflicts={conflicts} onClose={editor.dismissConflicts} />}
    </Screen>
  );
}

function StoredRecordEditor({ type, id }: { type: RecordType; id: string }): ReactElement {
  const { t } = useTranslation('admin');
  const query = useGetAdminRecordQuery({ type, id });
  // Retained, so that neither a refetch nor a deletion discards the draft.
  const record = useRetainedValue(query.isFetching ? undefined : query.currentData);
  if (record) return <RecordEditor type={type} record={record} />;
  return (
    <Screen title={t(`types.${type}`)}>
      <QueryView query={{ ...query, currentData: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}

export function RecordEditorScreen(): ReactElement {
  const { type, id } = useRouteParams<'AdminRecord'>();
  return isRecordType(type) ? (
    <StoredRecordEditor key={id} type={type} id={id} />
  ) : (
    <UnknownTypeScreen />
  );
}

export function NewRecordScreen(): ReactElement {
  const { type } = useRouteParams<'AdminNewRecord'>();
  return isRecordType(type) ? <RecordEditor key={type} type={type} /> : <UnknownTypeScreen />;
}
