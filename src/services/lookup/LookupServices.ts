export interface LookupServices {}
