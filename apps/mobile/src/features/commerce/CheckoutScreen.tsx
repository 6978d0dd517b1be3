import {
  CommonActions,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { shippingAddressSchema, type ShippingAddress } from '@steadykin/domain/commerce';
import { useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/countries';
import { translateErrorCode } from '../../i18n/error-text';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import type { CardFieldHandle } from '../../platform/payments';
import { useServices } from '../../platform/services';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormTextField, useSchemaForm } from '../../ui/form';
import { Section } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { SelectRow } from '../../ui/OptionSheet';
import { ErrorState, Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import type { TextFieldProps } from '../../ui/TextField';
import { addressDraftChanged } from './cart-slice';
import { CartEntryNotes } from './CartEntryNotes';
import { OrderSummary } from './OrderSummary';
import { useCart, type Cart } from './use-cart';
import { useCheckout } from './use-checkout';

const ADDRESS_FIELDS = [
  { name: 'recipientName', autoComplete: 'name' },
  { name: 'line1', autoComplete: 'address-line1' },
  { name: 'line2', autoComplete: 'address-line2' },
  { name: 'city', autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  { name: 'region', autoComplete: 'postal-address-region', textContentType: 'addressState' },
  { name: 'postalCode', autoComplete: 'postal-code', autoCapitalize: 'characters' },
] as const satisfies (Partial<TextFieldProps> & { name: keyof ShippingAddress })[];

const EMPTY_ADDRESS = {
  recipientName: '',
  line1: '',
  line2: '',
  city: '',
  region: '',
  postalCode: '',
};
const SPENT_ROUTE_NAMES = ['Product', 'Cart', 'Checkout'];

interface CheckoutFormProps {
  cart: Cart;
  shippingCountries: string[];
  CardField: ComponentType<{ ref: Ref<CardFieldHandle> }>;
}

/** Replaces the purchase screens, so that Back does not return to an emptied cart. */
function openPlacedOrder(navigation: NavigationProp<ParamListBase>, id: string): void {
  const keptRoutes = navigation
    .getState()
    .routes.filter(route => !SPENT_ROUTE_NAMES.includes(route.name));
  const routes = [...keptRoutes, { name: 'Order', params: { id } }];
  navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes } as never));
}

function CheckoutForm({ cart, shippingCountries, CardField }: CheckoutFormProps): ReactElement {
  const { t, i18n } = useTranslation('commerce');
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const language = useLanguage();
  const { formatPrice } = useFormatters();
  const draft = useAppSelector(state => state.cart.addressDraft);
  const userCountry = useAppSelector(state => state.session.user?.country);
  const cardField = useRef<CardFieldHandle>(null);
  const { isSubmitting, errorCode, submitOrder } = useCheckout(cart);
  const country =
    shippingCountries.find(code => code === (draft.country ?? userCountry)) ?? shippingCountries[0];
  const { control, handleSubmit, setFocus } = useSchemaForm(shippingAddressSchema, {
    ...EMPTY_ADDRESS,
    ...draft,
    country,
  });
  const { field: countryField } = useController({ control, name: 'country' });

  async function payForOrder(address: ShippingAddress): Promise<void> {
    const order = cardField.current && (await submitOrder(address, cardField.current));
    // The user may have opened another screen, such as Help now, while the bank was answering.
    if (order && navigation.isFocused()) openPlacedOrder(navigation, order.id);
  }

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        <>
          {errorCode && (
            <Notice
              tone="urgent"
              icon="alert-circle-outline"
              text={translateErrorCode(i18n, errorCode)}
            />
          )}
          <Button
            icon="lock-outline"
            label={t('checkout.pay', { total: formatPrice(cart.totalMinor, cart.currency) })}
            isBusy={isSubmitting}
            isDisabled={!cart.isOrderable}
            onPress={() => handleSubmit(payForOrder)()}
          />
        </>
      }
    >
      {cart.entries.map(entry => (
        <CartEntryNotes key={entry.item.productId} entry={entry} />
      ))}
      <OrderSummary
        items={cart.entries.map(entry => entry.line)}
        shippingFeeMinor={cart.shippingFeeMinor}
        totalMinor={cart.totalMinor}
        currency={cart.currency}
      />
      <Section title={t('address.title')}>
        <RowGroup>
          <SelectRow
            title={t('address.country')}
            options={shippingCountries.map(value => ({
              value,
              label: getCountryName(value, language),
            }))}
            value={countryField.value}
            onChange={value => {
              countryField.onChange(value);
              dispatch(addressDraftChanged({ country: value }));
            }}
          />
        </RowGroup>
        {ADDRESS_FIELDS.map((field, index) => {
          const nextField = ADDRESS_FIELDS[index + 1];
          return (
            <FormTextField
              key={field.name}
              control={control}
              label={t(`address.${field.name}`)}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType={nextField ? 'next' : 'done'}
              submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextField && setFocus(nextField.name)}
              onChangeText={text => dispatch(addressDraftChanged({ [field.name]: text }))}
              {...field}
            />
          );
        })}
      </Section>
      <Section title={t('checkout.payment')}>
        <CardField ref={cardField} />
        <AppText variant="caption" color="muted">
          {t('checkout.cardPrivacy')}
        </AppText>
      </Section>
    </Screen>
  );
}

export function CheckoutScreen(): ReactElement {
  const { t } = useTranslation('commerce');
  const { replace } = useNavigator();
  const { CardField } = useServices();
  const cart = useCart();
  const { catalog, entries, error } = cart;
  if (CardField && catalog?.isOrderingOpen && entries.length > 0) {
    return (
      <CheckoutForm
        cart={cart}
        shippingCountries={catalog.shippingCountries}
        CardField={CardField}
      />
    );
  }

  function renderState(): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="cart-outline"
          title={t('cart.emptyTitle')}
          text={t('cart.emptyText')}
          action={{ label: t('browse'), onPress: () => replace('Store') }}
        />
      );
    }
    if (catalog) return <Notice tone="pending" text={t('errors.ordering_closed')} />;
    return error ? <ErrorState error={error} onRetry={cart.refetch} /> : <Skeleton />;
  }
  return <Screen title={t('checkout.title')}>{renderState()}</Screen>;
}
