import pg from 'pg';

/** Bounds the memory that PostgreSQL keeps for each connection. */
const mostStatements = 300;
/** A query with more is a list or a batch, whose text changes with its length. */
const mostValues = 40;

/** Marks a query whose best plan depends on its values, so that none is kept for it. */
export const planAfresh = '/* plan afresh */';

/** Only the words searched for show whether the text index is worth using. */
const needsOwnPlan = (text: string): boolean => text.includes('like ') || text.includes(planAfresh);

const worthPreparing = ({ text, name }: Partial<pg.QueryConfig>, values: unknown): boolean =>
  Array.isArray(values) &&
  values.length <= mostValues &&
  !name &&
  text !== undefined &&
  !needsOwnPlan(text);

/** Names each query by its text, so that PostgreSQL parses it once and may keep its plan. */
export class PreparingClient extends pg.Client {
  readonly #names = new Map<string, string>();

  #named(config: pg.QueryConfig): pg.QueryConfig {
    const names = this.#names;
    if (!names.has(config.text) && names.size < mostStatements)
      names.set(config.text, `query_${names.size}`);
    return { ...config, name: names.get(config.text) };
  }

  // Drizzle calls query(config, values). Each of pg's other forms passes through as it is.
  override query = ((config: pg.QueryConfig, values: unknown, ...rest: unknown[]): unknown => {
    const send = super.query.bind(this) as (...parts: unknown[]) => unknown;
    return send(worthPreparing(config, values) ? this.#named(config) : config, values, ...rest);
  }) as pg.Client['query'];
}
