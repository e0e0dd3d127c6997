import type { PhotoCopy } from '@pontiva/contract/schemas/attachments';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePicture } from '@/lib/files/use-picture';

export function usePhoto(id: string, copy: PhotoCopy): UseQueryResult<string> {
  return usePicture(`/files/${id}`, { copy });
}
