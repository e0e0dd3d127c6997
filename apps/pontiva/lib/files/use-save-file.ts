import { transport } from '@pontiva/queries/transport';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFromApi } from './save';

export interface ApiFile {
  /** Under /api. */
  path: string;
  params?: object;
  name: string;
}

/** Downloads on the web and shares on phones. A failure shows a toast. */
export function useSaveFile(): UseMutationResult<void, Error, ApiFile> {
  return useMutation({
    mutationFn: ({ path, params, name }: ApiFile) =>
      saveFromApi(transport.getUri({ url: path, params }), name),
    meta: { updatesCache: true },
  });
}
