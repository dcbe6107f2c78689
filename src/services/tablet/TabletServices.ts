export interface TabletServices {}
