import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Something that the owner changes in the phone's settings, read again when they come back. */
export function usePhoneSetting(read: () => Promise<boolean>): {
  value: boolean | undefined;
  reread(): Promise<unknown>;
} {
  const { data, refetch } = useQuery({
    queryKey: ['phoneSetting', useId()],
    queryFn: () => read(),
    gcTime: 0,
  });
  useEffect(() => {
    const waking = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => waking.remove();
  }, [refetch]);
  return { value: data, reread: refetch };
}
