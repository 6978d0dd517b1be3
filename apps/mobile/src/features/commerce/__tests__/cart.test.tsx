import { screen } from '@testing-library/react-native';
import { pressControl, renderScreen } from '../../../../../../test/app/component';

const PRODUCT = {
  id: 'timer',
  name: 'Timer',
  description: 'Silent',
  category: 'tools',
  priceMinor: 1000,
  currency: 'USD',
  stock: 5,
  imageUrl: null,
};

async function openCartAfterChange(currentProducts: object[]) {
  await renderScreen('products/timer', {
    routes: {
      'GET /products/timer': PRODUCT,
      'GET /cart': {
        isOrderingOpen: true,
        shippingCountries: ['US'],
        shippingFeeMinor: 0,
        products: currentProducts,
      },
    },
    services: { CardField: () => null },
  });
  await pressControl('One more Timer');
  await pressControl('Add to cart');
  await pressControl('View cart');
}

test('the cart names the old and the new price', async () => {
  await openCartAfterChange([{ ...PRODUCT, priceMinor: 1200 }]);
  expect(
    await screen.findByText('Timer now costs $12.00. It was $10.00 when you added it.')
  ).toBeOnTheScreen();
});

test.each([
  ['a withdrawn product', [], /We no longer sell Timer/],
  ['a quantity over stock', [{ ...PRODUCT, stock: 1 }], /We have only 1 of Timer/],
])('%s stays in the cart and blocks checkout', async (_name, products, message) => {
  await openCartAfterChange(products);
  await screen.findByText(message);
  expect(screen.getByLabelText('Check out')).toBeDisabled();
});
