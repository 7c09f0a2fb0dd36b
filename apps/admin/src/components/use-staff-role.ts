import type { StaffRole } from '@combat/domain';
import { usePermissions } from 'react-admin';

/** Null until the role has loaded. */
export function useStaffRole(): StaffRole | null {
  return usePermissions<StaffRole | null>().permissions ?? null;
}
