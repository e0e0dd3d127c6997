import { admins } from '@pontiva/contract/operation';
import { forRoles } from '@/features/shell/for-roles';
import { TeamPage } from '@/features/team/TeamPage';

export default forRoles(admins, TeamPage);
