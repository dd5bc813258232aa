import type { Media } from '@inbox/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Configuration } from '../../configuration';
import type { ServerContext } from '../../context';
import { getMediaPath } from './media-urls';

const originalPath = sql.raw(`format('${getMediaPath('%s', 'original')}', media.id)`);
const thumbnailPath = sql.raw(`format('${getMediaPath('%s', 'thumbnail')}', media.id)`);

export async function getMedia({ database, configuration }: ServerContext, mediaId: string): Promise<Media> {
  const row = await database
    .selectFrom(['media', createMediaRecord(configuration).as('attachment')])
    .select(sql<Media>`to_json(attachment)`.as('media'))
    .where('media.id', '=', mediaId)
    .executeTakeFirstOrThrow();
  return row.media;
}

/** The attachments of a row of `messages`. */
export function createAttachmentsExpression(configuration: Configuration): RawBuilder<Media[]> {
  return sql`to_json(array(
    select attachment from media, ${createMediaRecord(configuration)} attachment
    where message_id = messages.id order by attachment_index
  ))`;
}

/** The `Media` of a row of `media`. */
function createMediaRecord({ PUBLIC_URL }: Configuration): RawBuilder<object> {
  return sql`lateral (
    select
      media.id, media.kind, state, mime, width, height, waveform,
      size_bytes as "sizeBytes",
      file_name as "fileName",
      duration_sec as "durationSec",
      placeholder_color as "placeholderColor",
      ${PUBLIC_URL} || ${originalPath} as url,
      case when has_thumbnail then ${PUBLIC_URL} || ${thumbnailPath} end as "thumbnailUrl"
  )`;
}
