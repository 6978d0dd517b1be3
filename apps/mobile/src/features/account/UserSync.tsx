import { resolveLanguage } from '@steadykin/domain';
import { useEffect } from 'react';
import { getDeviceTimeZone } from '../../platform/device-locale';
import { preferencesChanged } from '../../sync/preferences';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { useGetUserQuery, useUpdateUserMutation } from './endpoints';

/** Keeps the stored user current, follows its language, and reports a change of time zone. */
export function UserSync(): null {
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.session.user?.language);
  const { data: user, fulfilledTimeStamp } = useGetUserQuery();
  const [updateUser] = useUpdateUserMutation();

  useEffect(() => {
    if (language) dispatch(preferencesChanged({ language: resolveLanguage(language) }));
  }, [language, dispatch]);

  useEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (user && user.timeZone !== timeZone) void updateUser({ timeZone });
  }, [user, fulfilledTimeStamp, updateUser]);
  return null;
}
