import { useLinkTo } from '@react-navigation/native';
import type { AlertPress } from '../../platform/notifications';
import { useAppDispatch } from '../../sync/store-types';
import { readWrite } from './read-write';

const INBOX_PATH = '/notifications';

/** Returns a function that opens a notification's subject, or else the inbox. */
export function useOpenSubject(): (path: string | null) => void {
  const linkTo = useLinkTo();
  return path => {
    try {
      linkTo(path ? `/${path.replace(/^\//, '')}` : INBOX_PATH);
    } catch {
      // The path names a screen that this version of the app does not have.
      linkTo(INBOX_PATH);
    }
  };
}

/** Returns a function that marks a notification read and opens its subject. */
export function useOpenNotification(): (press: AlertPress) => void {
  const dispatch = useAppDispatch();
  const openSubject = useOpenSubject();
  return press => {
    if (press.notificationId || press.path) dispatch(readWrite.enqueue(press));
    openSubject(press.path);
  };
}
