import type { CardFieldHandle } from '@steadykin/mobile/src/platform/payments';
import { Chip } from '@steadykin/mobile/src/ui/Chip';
import { Column, Row } from '@steadykin/mobile/src/ui/layout';
import { TextField } from '@steadykin/mobile/src/ui/TextField';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

const TEST_CARDS = [
  { label: 'Card that pays', number: '4242 4242 4242 4242', token: 'tok_succeeds' },
  { label: 'Card that declines', number: '4000 0000 0000 0002', token: 'tok_declines' },
  { label: 'Card that times out', number: '4000 0000 0000 0119', token: 'tok_times_out' },
  { label: 'Card that confirms late', number: '4000 0000 0000 0077', token: 'tok_confirms_late' },
];

/** Turns a test card's number into a token on the device, as a processor's own field does. */
export function FakeCardField({ ref }: { ref: Ref<CardFieldHandle> }): ReactElement {
  const [cardNumber, setCardNumber] = useState('');
  const [showsError, setShowsError] = useState(false);
  const card = TEST_CARDS.find(
    ({ number }) => number.replaceAll(' ', '') === cardNumber.replaceAll(' ', '')
  );

  useImperativeHandle(ref, () => ({
    async createPaymentToken() {
      setShowsError(true);
      return card?.token;
    },
  }));

  return (
    <Column gap="xs">
      <TextField
        label="Card number"
        hint="Development only. Choose a test card."
        errorText={showsError && !card ? 'Enter one of the test cards.' : undefined}
        value={cardNumber}
        onChangeText={setCardNumber}
        keyboardType="number-pad"
        maxLength={19}
      />
      <Row wraps style={{ rowGap: 0 }}>
        {TEST_CARDS.map(({ label, number }) => (
          <Chip
            key={number}
            label={label}
            isSelected={number === card?.number}
            onPress={() => setCardNumber(number)}
          />
        ))}
      </Row>
    </Column>
  );
}
