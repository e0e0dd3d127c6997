import { staff } from '@pontiva/contract/operation';
import { LotsPage } from '@/features/materials/LotsPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, LotsPage);
