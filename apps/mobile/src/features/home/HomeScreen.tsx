import type { ReactElement } from 'react';
import { Skeleton } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Home">
      <Skeleton cardCount={0} />
    </Screen>
  );
}
