export interface CrossingsTables {}
