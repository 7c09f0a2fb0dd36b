import type { StaffAccessLevel } from '@combat/domain';
import type { LucideIcon } from 'lucide-react';
import type { ResourceProps } from 'react-admin';

/** An entry of the menu. */
export interface ConsolePage {
  /** The URL segment, and for the data provider the resource at `/v1/admin/<name>`. */
  name: string;
  label: string;
  /** The singular noun in "New event", for a page with a `create` route. */
  recordName?: string;
  icon: LucideIcon;
  access: StaffAccessLevel;
  /** `list` is what the menu opens. It can be any component. */
  routes: Pick<
    ResourceProps,
    'list' | 'create' | 'edit' | 'show' | 'recordRepresentation' | 'children'
  >;
}
