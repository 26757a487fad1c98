export type SqlValue = string | number | null;

/** An open SQLite database. It takes one statement at a time. */
export interface Connection {
  execute(sql: string, parameters?: SqlValue[]): Promise<{ rows: unknown[] }>;
}
