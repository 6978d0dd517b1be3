import { useNavigation } from '@react-navigation/native';
import type { Plan, PremiumStatus } from '@steadykin/domain/subscriptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../i18n/error-text';
import { useFormatters } from '../../i18n/format';
import { useServices } from '../../platform/services';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator, useRouteParams } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { LegalLinks } from '../account/LegalLinks';
import { useGetPremiumStatusQuery, useListPlanOffersQuery } from './endpoints';
import { PlanCard } from './PlanCard';
import { usePurchaseFlow } from './use-purchase-flow';
import { useStatusText } from './use-status-text';

/** Keyed by the `reason` that opens the Paywall for each benefit. */
const BENEFIT_ICONS = {
  message_limit: 'chat-processing-outline',
  video: 'play-circle-outline',
  questions: 'format-list-checks',
  mock_exam: 'timer-outline',
} satisfies Record<string, IconName>;
const BENEFITS = Object.keys(BENEFIT_ICONS) as (keyof typeof BENEFIT_ICONS)[];

function BenefitList(): ReactElement {
  const { t } = useTranslation('subscriptions');
  return (
    <Column gap="sm">
      {BENEFITS.map(benefit => (
        <Row key={benefit} gap="md">
          <Icon name={BENEFIT_ICONS[benefit]} color="primary" />
          <AppText>{t(`benefits.${benefit}`)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

function CurrentPlan({ status }: { status: PremiumStatus }): ReactElement {
  const { t } = useTranslation('subscriptions');
  const { billing } = useServices();
  const showToast = useToast();
  const getStatusText = useStatusText();
  const isStoreBilled = status.state === 'active' || status.state === 'grace';
  return (
    <>
      <Card tone={status.state === 'grace' ? 'pending' : 'primary'}>
        <AppText variant="title">{t('status.title')}</AppText>
        {isStoreBilled && status.plan && (
          <AppText variant="bodyStrong">{t(`plans.${status.plan}.name`)}</AppText>
        )}
        <AppText>{getStatusText(status)}</AppText>
      </Card>
      <BenefitList />
      {isStoreBilled && billing && (
        <Button
          variant="outlined"
          label={t('manage')}
          onPress={() =>
            billing
              .openSubscriptionSettings()
              .catch(() => showToast(t('errors.billing_unreachable')))
          }
        />
      )}
    </>
  );
}

function Introduction(): ReactElement {
  const { t } = useTranslation('subscriptions');
  const { navigate } = useNavigator();
  const reasonParam = useRouteParams<'Paywall'>()?.reason;
  const reason = BENEFITS.find(benefit => benefit === reasonParam);
  return (
    <>
      <AppText variant="title">{t(`headlines.${reason ?? 'default'}`)}</AppText>
      {reason === 'message_limit' && (
        <Card tone="primary">
          <AppText color="onPrimaryContainer">{t('limitText')}</AppText>
          <Button
            variant="outlined"
            icon="lifebuoy"
            label={t('getHelp')}
            onPress={() => navigate('CrisisSupport')}
          />
        </Card>
      )}
      <BenefitList />
    </>
  );
}

export function PaywallScreen(): ReactElement {
  const { t, i18n } = useTranslation(['subscriptions', 'common']);
  const { billing } = useServices();
  const navigation = useNavigation();
  const { goBack } = useNavigator();
  const { formatPrice } = useFormatters();
  const showToast = useToast();
  const offersQuery = useListPlanOffersQuery();
  const statusQuery = useGetPremiumStatusQuery();
  const status = statusQuery.data;
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const { activeAction, errorCode, purchasePlan, restorePurchase } = usePurchaseFlow(() => {
    showToast(t('unlocked'));
    // The user may have left while the store was answering.
    if (navigation.isFocused()) goBack();
  });

  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find(offer => offer.plan === selectedPlan) ?? offers[0];
  // While the status is unknown, the account may already be billed through another app store.
  const footer = billing && selectedOffer && status?.isPremium === false && (
    <>
      {errorCode && (
        <Notice
          tone="urgent"
          icon="alert-circle-outline"
          text={translateErrorCode(i18n, errorCode)}
        />
      )}
      <AppText variant="caption" color="muted" isCentered>
        {t(`plans.${selectedOffer.plan}.renewal`, {
          price: formatPrice(selectedOffer.priceMinor, selectedOffer.currency),
        })}
      </AppText>
      <Button
        label={t('subscribe')}
        isBusy={activeAction === 'purchase'}
        isDisabled={activeAction === 'restore'}
        onPress={() => purchasePlan(billing, selectedOffer.plan)}
      />
    </>
  );

  return (
    <Screen title={t('common:premium')} footer={footer}>
      {status?.isPremium ? (
        <CurrentPlan status={status} />
      ) : (
        <>
          <Introduction />
          <QueryView<unknown> query={status ? offersQuery : statusQuery} isInline>
            {() =>
              billing && selectedOffer ? (
                <Column gap="sm">
                  {offers.map(offer => (
                    <PlanCard
                      key={offer.plan}
                      offer={offer}
                      monthlyOffer={offers.find(({ plan }) => plan === 'monthly')}
                      isSelected={offer === selectedOffer}
                      onSelect={() => setSelectedPlan(offer.plan)}
                    />
                  ))}
                  <Button
                    variant="text"
                    label={t('restore')}
                    isBusy={activeAction === 'restore'}
                    isDisabled={activeAction === 'purchase'}
                    onPress={() => restorePurchase(billing)}
                  />
                  <AppText variant="caption" color="muted">
                    {t('renewalTerms')}
                  </AppText>
                </Column>
              ) : (
                <Notice tone="pending" text={t('errors.plans_unavailable')} />
              )
            }
          </QueryView>
        </>
      )}
      <Row wraps style={{ justifyContent: 'center' }}>
        <LegalLinks />
      </Row>
      {billing?.PaywallFooter && <billing.PaywallFooter />}
    </Screen>
  );
}
