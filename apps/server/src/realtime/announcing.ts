import type { LabWriteContext } from '../core/context';
import { wholeLab } from './rooms';

/** Tells every open app of the lab that its reads under these API paths are out of date. */
export function announceToLab({ announce, lab }: LabWriteContext, ...paths: string[]): void {
  announce(wholeLab(lab.id), 'records:changed', { paths });
}
