import { promotionResource } from '@combat/contract/admin';
import type { ComponentProps, ReactNode } from 'react';
import { Link, useGetList } from 'react-admin';

import { RecordPicker } from './record-picker';

const { name: resourceName } = promotionResource;

/** On an empty database, it links to the form of the first promotion. */
export function PromotionPicker(
  props: Pick<ComponentProps<typeof RecordPicker>, 'validate'>,
): ReactNode {
  const { total } = useGetList(resourceName, { pagination: { page: 1, perPage: 1 } });
  return (
    <RecordPicker
      {...props}
      source="promotionId"
      reference={resourceName}
      label="Promotion"
      helperText={
        total === 0 ? (
          <Link to={`/${resourceName}/create`} underline="always">
            Add your promotion first
          </Link>
        ) : undefined
      }
    />
  );
}
