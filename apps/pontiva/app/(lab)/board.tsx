import { staff } from '@pontiva/contract/operation';
import { BoardPage } from '@/features/board/BoardPage';
import { forRoles } from '@/features/shell/for-roles';

export default forRoles(staff, BoardPage);
