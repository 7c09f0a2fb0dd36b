import * as fanContract from '@combat/contract';
import * as adminContract from '@combat/contract/admin';

/** Every endpoint that the contract exports, including those of the admin resources. */
export function listContractEndpoints(): fanContract.Endpoint[] {
  return [...Object.values(fanContract), ...Object.values(adminContract)].flatMap(
    (value: unknown) => {
      if (typeof value !== 'object' || value === null || !('access' in value)) return [];
      if ('method' in value) return [value as fanContract.Endpoint];
      return 'input' in value
        ? Object.values(adminContract.getResourceEndpoints(value as adminContract.AdminResource))
        : [];
    },
  );
}
