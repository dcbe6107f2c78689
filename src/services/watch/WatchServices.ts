export interface WatchServices {}
