import { listOwnLabs } from '@pontiva/queries/account';
import { switchLab } from '@pontiva/queries/auth';
import type { Login, OwnLab } from '@pontiva/queries/models';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEveryPage } from '@/lib/cache/paging';
import { flashToast } from '@/lib/feedback';
import { enterThrough } from '@/lib/login/actions';

export function useOwnLabs(): UseQueryResult<OwnLab[]> {
  return useEveryPage(['/me/labs'], (paging) => listOwnLabs(paging));
}

export function useLabSwitch(): UseMutationResult<Login, Error, string> {
  return useMutation({
    mutationFn: (labId: string) => enterThrough(() => switchLab({ labId })),
    onSuccess: ({ lab }) => {
      router.replace('/');
      flashToast({ text: `You are now in ${lab.name}.` });
    },
  });
}
