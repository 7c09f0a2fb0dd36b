export const STAFF_ROLES = ['admin', 'editor', 'ticket_scanner'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** A specific role, or `staff` for any role. */
export type StaffAccessLevel = StaffRole | 'staff';

/** An admin has the rights of every role. */
export function hasStaffAccess(role: StaffRole | null, level: StaffAccessLevel): boolean {
  return role !== null && (role === 'admin' || level === 'staff' || role === level);
}
