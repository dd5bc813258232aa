import { PostgresDialect, PostgresQueryCompiler, type Dialect, type QueryCompiler } from 'kysely';
import type pg from 'pg';
import { toSnakeCase } from './column-names';
import { createPreparingPool } from './preparing-pool';

/**
 * A PostgreSQL dialect that prepares statements, and maps camelCase names in code to snake_case names in SQL.
 * Kysely's `CamelCasePlugin` does the same mapping, but copies the syntax tree of every query.
 */
export function createDialect(pool: pg.Pool): Dialect {
  return new SnakeCaseDialect({ pool: createPreparingPool(pool) });
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}
