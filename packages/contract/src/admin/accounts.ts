import { STAFF_ROLES } from '@combat/domain';
import { z } from 'zod';

import { emailSchema } from '../accounts';
import { defineEndpoint, idParamsSchema, idSchema, timestampSchema } from '../core';
import { adminListQuerySchema, createAdminListSchema } from './resource';

/** Marks a request that no input caused, such as a poll. It does not postpone the idle timeout. */
export const BACKGROUND_REQUEST_HEADER = 'x-background-request';

const staffRoleSchema = z.enum(STAFF_ROLES);

const adminUserSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  staffRole: staffRoleSchema.nullable(),
  createdAt: timestampSchema,
});
export type AdminUser = z.output<typeof adminUserSchema>;

export const getStaffIdentity = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/me',
  summary: 'Get the signed-in staff member',
  access: 'staff',
  response: adminUserSchema,
});

export const listUsers = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/users',
  summary: 'List accounts; q matches the start of an email address or display name',
  access: 'admin',
  query: adminListQuerySchema.extend({
    sort: z.enum(['id', 'email', 'createdAt']).default('id'),
    isStaff: z.stringbool().optional(),
  }),
  response: createAdminListSchema(adminUserSchema),
});

export const getUser = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/users/:id',
  summary: 'Get an account',
  access: 'admin',
  params: idParamsSchema,
  response: adminUserSchema,
});

export const setStaffRole = defineEndpoint({
  method: 'PUT',
  path: '/v1/admin/staff-roles',
  summary: 'Grant or revoke a staff role, creating the account if it is absent',
  access: 'admin',
  body: z.object({ email: emailSchema, staffRole: staffRoleSchema.nullable() }),
  response: adminUserSchema,
});

export const resetDisplayName = defineEndpoint({
  method: 'DELETE',
  path: '/v1/admin/users/:id/display-name',
  summary: 'Remove an offensive display name',
  access: 'admin',
  params: idParamsSchema,
});

const auditEntrySchema = z.object({
  id: z.int(),
  /** Null for the command line, and after the staff account was deleted. */
  actorEmail: z.string().nullable(),
  action: z.string(),
  route: z.string(),
  targetId: z.string().nullable(),
  details: z.unknown(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const listAuditEntries = defineEndpoint({
  method: 'GET',
  path: '/v1/admin/audit-entries',
  summary: 'List staff writes; q matches the action, the target id or the staff email address',
  access: 'admin',
  query: adminListQuerySchema.omit({ ids: true }).extend({ sort: z.enum(['id']).default('id') }),
  response: createAdminListSchema(auditEntrySchema),
});
