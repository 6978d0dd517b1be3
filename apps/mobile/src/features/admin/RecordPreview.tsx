import { selectLocalized, type Language, type ProfessionalReview } from '@steadykin/domain';
import { RECORD_SCHEMAS, type RecordInput, type RecordType } from '@steadykin/domain/admin';
import { getTaskDomain } from '@steadykin/domain/rbt-study';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, getTextDirection } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ProductTile } from '../commerce/StoreScreen';
import { CrisisNumberRow } from '../crisis-support/CrisisNumberRow';
import { GuideArticle } from '../guides/GuideArticle';
import { NewsRow } from '../news/NewsRow';
import { PathStepCard } from '../rbt-path/PathStepCard';
import { FlashcardView } from '../rbt-study/FlashcardView';
import { QuestionView } from '../rbt-study/QuestionView';
import { ProgrammeDetails } from '../resources/ProgrammeScreen';
import { ResourceCard } from '../resources/ResourceCard';
import { useSavedResources } from '../resources/use-saved-resources';
import { TipTextCard } from '../tips/TipCard';
import { VideoRow } from '../videos/VideoRow';
import type { DraftForm } from './form/use-draft-form';
import { RECORD_ICONS } from './record-appearance';

const id = 'preview';
const PRODUCT_TILE_WIDTH = 200;

interface PreviewOptions {
  t: TFunction<['admin', 'tips']>;
  language: Language;
  review: ProfessionalReview | null;
  getMediaUrl(key: string | null): string | null;
}

function ignorePress(): void {}

function ResourcePreview({ values }: { values: RecordInput<'resources'> }): ReactElement {
  return <ResourceCard resource={{ ...values, id }} savedResources={useSavedResources()} />;
}

function Paragraph({ text }: { text: string }): ReactElement {
  return <AppText direction={getTextDirection(text)}>{text}</AppText>;
}

/** Each preview renders the component that members see. */
const PREVIEWS: {
  [Type in RecordType]: (values: RecordInput<Type>, options: PreviewOptions) => ReactElement;
} = {
  videos: (values, { language, getMediaUrl }) => (
    <>
      <VideoRow
        video={{
          ...values,
          id,
          title: selectLocalized(values.title, language),
          posterUrl: getMediaUrl(values.posterKey),
          locked: false,
          positionSec: 0,
          completed: false,
        }}
      />
      {values.summary && <Paragraph text={selectLocalized(values.summary, language)} />}
    </>
  ),
  tips: ({ text }, { t, language }) => (
    <TipTextCard title={t('tips:today')} text={selectLocalized(text, language)} />
  ),
  guides: ({ content, ...values }, { language, review }) => (
    <GuideArticle
      guide={{ ...values, ...selectLocalized(content, language), id, language, review }}
    />
  ),
  news: values => (
    <RowGroup>
      <NewsRow item={{ ...values, id }} showsSummary />
    </RowGroup>
  ),
  feeds: ({ name }, { t }) => (
    <Notice icon="newspaper-variant-outline" text={t('editor.feedPreview', { name })} />
  ),
  questions: (values, { review }) => (
    <QuestionView
      question={{ ...values, id, domain: getTaskDomain(values.taskCode), review }}
      answer={null}
    />
  ),
  flashcards: values => (
    <FlashcardView
      card={{ ...values, id, domain: getTaskDomain(values.taskCode) }}
      state={undefined}
      isFlipped
      onFlip={ignorePress}
      onGrade={ignorePress}
    />
  ),
  'path-steps': values => (
    <PathStepCard
      step={{ ...values, id, order: 1, doneAt: null }}
      number={1}
      isExpanded
      onToggleExpanded={ignorePress}
      onToggleDone={ignorePress}
    />
  ),
  resources: values => <ResourcePreview values={values} />,
  programmes: (values, { language }) => (
    <ProgrammeDetails
      programme={{
        ...values,
        id,
        name: selectLocalized(values.name, language),
        summary: selectLocalized(values.summary, language),
        eligibility: selectLocalized(values.eligibility, language),
        howToApply: selectLocalized(values.howToApply, language),
      }}
    />
  ),
  'crisis-numbers': (values, { review }) => (
    <RowGroup>
      <CrisisNumberRow crisisNumber={{ ...values, review }} />
    </RowGroup>
  ),
  products(values, { language, getMediaUrl }) {
    const description = selectLocalized(values.description, language);
    return (
      <>
        <Column style={{ width: PRODUCT_TILE_WIDTH, flexDirection: 'row' }}>
          <ProductTile
            product={{
              ...values,
              id,
              name: selectLocalized(values.name, language),
              description,
              imageUrl: getMediaUrl(values.imageKey),
            }}
          />
        </Column>
        <Paragraph text={description} />
      </>
    );
  },
};

export function RecordPreview({
  type,
  draftForm,
  review,
}: {
  type: RecordType;
  draftForm: DraftForm;
  review: ProfessionalReview | null;
}): ReactElement {
  const { t } = useTranslation(['admin', 'tips']);
  const { values, language, mediaUrls } = draftForm;
  const { data } = RECORD_SCHEMAS[type].safeParse(values);
  if (!data) return <EmptyState icon={RECORD_ICONS[type]} title={t('editor.previewEmpty')} />;
  const getMediaUrl = (key: string | null): string | null => mediaUrls[key ?? ''] ?? null;
  // The controls inside would open or change a record that does not exist.
  return (
    <Column accessible style={{ pointerEvents: 'box-only' }}>
      {PREVIEWS[type](data as never, { t, language, review, getMediaUrl })}
    </Column>
  );
}
