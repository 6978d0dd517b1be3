import { VIDEO_CATEGORIES, type VideoCategory } from '@steadykin/domain/videos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const CATEGORY_ICONS: Record<VideoCategory, IconName> = {
  communication: 'message-outline',
  social: 'account-multiple-outline',
  daily_living: 'home-outline',
  emotional: 'heart-outline',
};

interface CategoryTabsProps {
  value: VideoCategory;
  onChange(category: VideoCategory): void;
}

export function CategoryTabs({ value, onChange }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation('videos');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {VIDEO_CATEGORIES.map(category => {
        const isSelected = category === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={category}
            role="tab"
            label={t(`categories.${category}`)}
            aria-selected={isSelected}
            onPress={() => onChange(category)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={CATEGORY_ICONS[category]} color={color} />
            <AppText variant="label" color={color}>
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.hairline },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));
