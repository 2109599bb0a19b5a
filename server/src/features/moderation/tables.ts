export interface ModerationTables {}
