import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '.';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_TARGET, RADIUS } from '../../ui/tokens';

const BADGE_SIZE = 38;

/** The picture of a pin or cluster, centered in a full-size touch target. */
export function MarkerBadge({ content }: Pick<MapMarker, 'content'>): ReactElement {
  const { colors } = useTheme();
  const isPin = 'icon' in content;
  return (
    <View
      collapsable={false}
      style={{
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <View
        style={{
          width: BADGE_SIZE,
          height: BADGE_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS.round,
          borderWidth: 2,
          borderColor: isPin ? colors.surface : colors.primary,
          backgroundColor: isPin ? colors.primary : colors.surface,
        }}
      >
        {isPin ? (
          <Icon name={content.icon} size={20} color="onPrimary" />
        ) : (
          <AppText variant="label" color="primary" allowFontScaling={false}>
            {content.count}
          </AppText>
        )}
      </View>
    </View>
  );
}
