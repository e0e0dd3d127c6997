import { admins } from '@pontiva/contract/operation';
import { ServicesPage } from '@/features/catalogue/ServicesPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(admins, ServicesPage);
