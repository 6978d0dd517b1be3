import { useRoute } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { isTabName, useNavigator } from './navigation';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

// The header never scrolls, so unbounded scaling would leave no room for the content.
const MAX_HEADER_FONT_SCALE = 1.3;
const COMPACT_WIDTH = 380;
const NARROW_WIDTH = 350;

/** The controls that the shell adds to the header of every tab screen. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

export interface HeaderProps {
  title: string;
  /** Replaces the default back navigation; null removes the button. */
  onBack?: (() => void) | null;
  headerAction?: ReactNode;
}

export function CrisisSupportButton({ isTab }: { isTab?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigator();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.min(fontScale, MAX_HEADER_FONT_SCALE) < NARROW_WIDTH;
  // A narrow tab header has room for its title or this icon.
  const showsIcon = !(isTab && isNarrow);
  return (
    <Touchable label={t('helpNow')} onPress={() => navigate('CrisisSupport')}>
      <Row gap="xs" style={[styles.crisisPill, isNarrow && styles.narrowCrisisPill]}>
        {showsIcon && <Icon name="lifebuoy" size={18} color="urgent" />}
        <AppText
          variant="label"
          color="urgent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t('helpNow')}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function Header({ title, onBack, headerAction }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goBack } = useNavigator();
  const routeName = useRoute().name;
  const tabActions = useContext(TabHeaderActionsContext);
  const { width, fontScale } = useWindowDimensions();
  const isTab = isTabName(routeName);
  const hasBackButton = !isTab && onBack !== null;
  const hasLargeTitle = isTab && width / fontScale >= COMPACT_WIDTH;
  return (
    <Row
      testID="header"
      gap="none"
      style={[
        styles.header,
        hasBackButton && styles.headerWithBackButton,
        isTab && styles.tabHeader,
      ]}
    >
      {hasBackButton && (
        <IconButton icon="arrow-left" color="text" label={t('back')} onPress={onBack ?? goBack} />
      )}
      <AppText
        variant={hasLargeTitle ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
      {routeName !== 'CrisisSupport' && <CrisisSupportButton isTab={isTab} />}
      {isTab && tabActions}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  headerWithBackButton: { paddingStart: SPACING.xs },
  tabHeader: { paddingEnd: SPACING.sm },
  title: { flex: 1, marginEnd: SPACING.xs },
  crisisPill: {
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: colors.urgentContainer,
  },
  narrowCrisisPill: { paddingHorizontal: SPACING.sm },
}));
