export interface PresenceTables {}
