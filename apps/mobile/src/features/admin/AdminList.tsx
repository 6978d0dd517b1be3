import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { PagedList, type PagedListProps } from '../../ui/PagedList';
import { SPACING } from '../../ui/tokens';

interface AdminListProps<Item> extends PagedListProps<Item> {
  /** Stays above the rows. */
  controls?: ReactNode;
  isSearching?: boolean;
}

export function AdminList<Item>({
  controls,
  isSearching,
  emptyState,
  ...props
}: AdminListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {controls && (
        <Column gap="xs" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
          {controls}
        </Column>
      )}
      <PagedList
        {...props}
        emptyState={isSearching ? { icon: 'magnify', title: t('noMatches') } : emptyState}
      />
    </>
  );
}
