import { staff } from '@pontiva/contract/operation';
import { MyWorkPage } from '@/features/my-work/MyWorkPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, MyWorkPage);
