import type { Role } from '@pontiva/domain/vocabulary';
import type { ComponentType, ReactNode } from 'react';
import { useIdentity } from '@/lib/login/state';
import { WrongRole } from './DeadEnds';

/** A route that other roles can reach only by its address, and then are told so. */
export function forRoles(roles: readonly Role[], Screen: ComponentType): () => ReactNode {
  return function Guarded() {
    return roles.includes(useIdentity().member.role) ? <Screen /> : <WrongRole />;
  };
}
