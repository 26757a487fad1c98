import type { Connection, SqlValue } from '../platform/connection';

/** Runs one statement. Values always go in as parameters. */
export type Query = <Row>(sql: string, ...parameters: SqlValue[]) => Promise<Row[]>;

/** `more` is true for one of a long run of writes, which a screen need not follow one by one. */
export type CommitListener = (more: boolean) => void;

function explain(error: Error): never {
  throw /SQLITE_FULL|disk is full/.test(error.message)
    ? new Error('The storage on this device is full.')
    : error;
}

/** Gives callers the one connection in turn, so that no read sees half of a transaction. */
export class Database {
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly listeners: CommitListener[] = [];

  constructor(private readonly connection: Connection) {}

  readonly read: Query = (sql, ...parameters) => this.inTurn(() => this.run(sql, ...parameters));

  /** A change that takes one statement. */
  async write(sql: string, ...parameters: SqlValue[]) {
    await this.transaction(query => query(sql, ...parameters));
  }

  // op-sqlite's own `transaction` commits synchronously, which would stall a playing song.
  transaction<Result>(
    work: (query: Query) => Promise<Result>,
    { more = false } = {},
  ): Promise<Result> {
    return this.inTurn(async () => {
      await this.run('BEGIN IMMEDIATE');
      try {
        const result = await work(this.run);
        await this.run('COMMIT');
        this.listeners.forEach(listener => listener(more));
        return result;
      } catch (error) {
        // After some failures, such as a full disk, SQLite has rolled back already.
        await this.run('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  onCommit(listener: CommitListener) {
    this.listeners.push(listener);
  }

  private readonly run = async <Row>(sql: string, ...parameters: SqlValue[]) => {
    const bound = parameters.length > 0 ? parameters : undefined;
    return (await this.connection.execute(sql, bound).catch(explain)).rows as Row[];
  };

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }
}

/** A record as SQLite returns it, with 0 and 1 for false and true. */
export type Stored<Shape> = {
  [Field in keyof Shape]: Shape[Field] extends boolean ? number : Shape[Field];
};

export const now = () => new Date().toISOString();
