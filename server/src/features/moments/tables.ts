export interface MomentsTables {}
