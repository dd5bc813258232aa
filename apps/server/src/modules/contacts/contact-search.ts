import { getPhoneSearchDigits, normalizeSearchText } from '@inbox/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { escapeLikePattern } from '../../database/like-pattern';

const TRIGRAM_LENGTH = 3;

/** Matches a contact by every word of `search` in its name, or by part of its phone number or email. */
export function createContactSearchPredicate(search: string): RawBuilder<SqlBool> {
  const normalizedSearch = normalizeSearchText(search);
  const wordPredicates = normalizedSearch.split(' ').map(createNameWordPredicate);
  const predicates = [sql`(${sql.join(wordPredicates, sql` and `)})`];

  const phoneDigits = getPhoneSearchDigits(search);
  if (phoneDigits !== null) {
    predicates.push(sql`contacts.phone collate "C" like ${`%${phoneDigits}%`}`);
  } else if (normalizedSearch.length >= TRIGRAM_LENGTH && !normalizedSearch.includes(' ')) {
    predicates.push(sql`contacts.email collate "C" like ${`%${escapeLikePattern(normalizedSearch)}%`}`);
  }
  return sql`(${sql.join(predicates, sql` or `)})`;
}

/** The trigram index finds text shorter than a trigram only at the start of a word. */
function createNameWordPredicate(word: string): RawBuilder<SqlBool> {
  const pattern = escapeLikePattern(word);
  if (word.length >= TRIGRAM_LENGTH) {
    return sql`contacts.normalized_name like ${`%${pattern}%`}`;
  }
  return sql`(contacts.normalized_name like ${`${pattern}%`} or contacts.normalized_name like ${`% ${pattern}%`})`;
}
