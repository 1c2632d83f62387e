import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PermissionStatus } from '../services/Permission';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

export type PermissionServiceName = 'camera' | 'locationSource' | 'notifications' | 'pedometer';

/** Tracks a permission, including changes in system settings. `status` is `undefined` at first. */
export function usePermission(serviceName: PermissionServiceName) {
  const { appVisibility, [serviceName]: service } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];

  const {
    data: status,
    isError,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    staleTime: 0,
    subscribed: useIsScreenFocused(),
  });

  useEffect(
    () =>
      appVisibility.subscribe(isForeground => {
        if (isForeground) void refetch();
      }),
    [appVisibility, refetch],
  );

  async function requestPermission(): Promise<PermissionStatus> {
    const requestedStatus = await service.requestPermission();
    queryClient.setQueryData(queryKey, requestedStatus);
    return requestedStatus;
  }

  return { status, isError, refetch, requestPermission };
}
