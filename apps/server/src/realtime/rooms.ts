import type { MemberRecord } from '../core/context';

export const roomOf = {
  staff: (labId: string): string => `lab:${labId}`,
  admins: (labId: string): string => `admins:${labId}`,
  /** Every client user of the lab. Only for news that names no client, such as a new service. */
  clientUsers: (labId: string): string => `clients:${labId}`,
  client: (clientId: string): string => `client:${clientId}`,
  member: (memberId: string): string => `member:${memberId}`,
  login: (loginId: string): string => `login:${loginId}`,
};

export const wholeLab = (labId: string): string[] => [
  roomOf.staff(labId),
  roomOf.clientUsers(labId),
];

export function roomsFor({ id, labId, role, clientId }: MemberRecord): string[] {
  if (clientId) return [roomOf.member(id), roomOf.client(clientId), roomOf.clientUsers(labId)];
  return [
    roomOf.member(id),
    roomOf.staff(labId),
    ...(role === 'admin' ? [roomOf.admins(labId)] : []),
  ];
}
