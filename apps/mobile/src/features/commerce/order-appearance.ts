import type { OrderState } from '@steadykin/domain/commerce';
import type { IconName } from '../../ui/Icon';
import type { Tone } from '../../ui/palette';

export const ORDER_APPEARANCE: Record<OrderState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'pending', icon: 'clock-outline' },
  paid: { tone: 'correct', icon: 'check-circle-outline' },
  shipped: { tone: 'primary', icon: 'truck-outline' },
  failed: { tone: 'urgent', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};
