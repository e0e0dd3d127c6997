import { ClinicHomePage } from '@/features/home/ClinicHomePage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(['client'], ClinicHomePage);
