import { useIsFocused } from '@react-navigation/native';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import { MAX_CALMING_AID_LENGTH } from '@steadykin/domain/voice-call';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../platform/services';
import { selectIsForeground, selectIsSocketConnected } from '../../sync/connection';
import { selectIsSignedIn } from '../../sync/session';
import { useSocket } from '../../sync/socket';
import { useAppSelector, useAppStore } from '../../sync/store-types';
import { CallController } from './call-controller';
import type { CallSnapshot } from './call-snapshot';
import { createCallRecord, saveCallWrite } from './call-writes';

/** The first sentence of what calms the child, so that the step stays short enough to speak. */
function getCalmingAid(child: ChildProfile | undefined): string | undefined {
  if (!child?.isSharedWithAssistant) return undefined;
  const [firstSentence = ''] = child.calmingStrategies.split(/[.!\n。！]/);
  const text = firstSentence.trim();
  if (text.length <= MAX_CALMING_AID_LENGTH) return text || undefined;
  return text.slice(0, MAX_CALMING_AID_LENGTH).replace(/[\s,，、][^\s,，、]*$/, '');
}

/** Starts a call when the screen opens and ends it when the screen closes. */
export function useCall(child: ChildProfile | undefined): [CallController, CallSnapshot] {
  const services = useServices();
  const socket = useSocket();
  const store = useAppStore();
  const language = useLanguage();
  const isQuiet = useAppSelector(state => state.callSettings.isQuiet);
  const isConnected = useAppSelector(selectIsSocketConnected);
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const calmingAid = getCalmingAid(child);

  const [call] = useState(
    () =>
      new CallController({
        services,
        socket,
        isQuiet,
        context: { language, calmingAid },
        onEnded(endedCall) {
          if (selectIsSignedIn(store.getState()))
            store.dispatch(saveCallWrite.enqueue(createCallRecord(endedCall)));
        },
      })
  );

  useEffect(() => {
    call.startCall();
    return () => call.endCall();
  }, [call]);
  useEffect(() => call.updateConnection(isConnected, calmingAid), [call, isConnected, calmingAid]);
  useEffect(() => call.setVisible(isForeground && isFocused), [call, isForeground, isFocused]);
  useEffect(() => call.setQuiet(isQuiet), [call, isQuiet]);

  return [call, useSyncExternalStore(call.subscribe, call.getSnapshot)];
}
