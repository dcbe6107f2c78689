import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

export type ErrorCode = ApiSchemas['ErrorCode'];
export type PullPage = ApiSchemas['PullPage'];
export type PushRequest = ApiSchemas['PushRequest'];
export type PushResponse = ApiSchemas['PushResponse'];
export type Rejection = ApiSchemas['Rejection'];
export type StoredRows = ApiSchemas['StoredRows'];
export type TableName = ApiSchemas['Table'];
export type VerifyResponse = ApiSchemas['VerifyResponse'];
