import { useState, type ReactElement } from 'react';
import { ThemeProvider } from '../../ui/theme';
import { ChildPicker } from '../child-profiles/ChildPicker';
import { useSelectedChild } from '../child-profiles/use-selected-child';
import { ActiveCall } from './ActiveCall';
import { CallEnded } from './CallEnded';
import { useCall } from './use-call';

function Call({ onCallAgain }: { onCallAgain(): void }): ReactElement {
  const [child, selectChild] = useSelectedChild(undefined);
  const [call, snapshot] = useCall(child);
  if (snapshot.status === 'ended')
    return (
      <CallEnded call={call} snapshot={snapshot} childId={child?.id} onCallAgain={onCallAgain} />
    );
  // Always dark: a bright screen adds to a child's overload.
  return (
    <ThemeProvider scheme="dark">
      <ActiveCall
        call={call}
        snapshot={snapshot}
        childPicker={<ChildPicker value={child?.id} onChange={selectChild} />}
      />
    </ThemeProvider>
  );
}

export function VoiceCallScreen(): ReactElement {
  const [callIndex, setCallIndex] = useState(0);
  return <Call key={callIndex} onCallAgain={() => setCallIndex(callIndex + 1)} />;
}
