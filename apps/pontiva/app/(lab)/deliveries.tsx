import { staff } from '@pontiva/contract/operation';
import { RoundPage } from '@/features/deliveries/RoundPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, RoundPage);
