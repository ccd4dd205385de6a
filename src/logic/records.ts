// eslint-disable-next-line import/no-restricted-paths -- Type-only import of the generated contract.
import type { components } from '@/services/api/schema.generated';

/** Components of `server/openapi.yaml`, by name. */
export type Schemas = components['schemas'];

export type RecordType = keyof Schemas['RecordSet'];

type RecordsByType = {
  [Type in RecordType]: NonNullable<Schemas['RecordSet'][Type]>[number];
};

/** A synced record of `Type`, for example `RecordOf<'goal'>`. */
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

export const PROFILE_ID = 'profile';
export const PET_ID = 'pet';
export const PREFERENCES_ID = 'preferences';
