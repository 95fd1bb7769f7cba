import type { components } from '@/api/schema.generated';

/** The server's request and response models, by name. */
export type Schemas = components['schemas'];
