import type { CreateCustomFieldRequest, FlowInput, SavedReplyInput, TagInput } from '@inbox/domain';
import type { Database } from '@inbox/server/database/database';

/** A record needs an `id` only when a flow step or a channel refers to it. */
export interface ReferenceData {
  tags?: (TagInput & { id?: string })[];
  customFields?: (CreateCustomFieldRequest & { id?: string })[];
  savedReplies?: SavedReplyInput[];
  flows?: (FlowInput & { id?: string })[];
}

export async function seedReferenceData(
  database: Database,
  workspaceId: string,
  { tags = [], customFields = [], savedReplies = [], flows = [] }: ReferenceData,
): Promise<void> {
  for (const tag of tags) {
    await database
      .insertInto('tags')
      .values({ ...tag, workspaceId })
      .execute();
  }
  for (const [index, customField] of customFields.entries()) {
    // Fields are listed by `createdAt`, and two inserts can fall in one millisecond.
    const createdAt = new Date(Date.now() + index);
    await database
      .insertInto('customFields')
      .values({ ...customField, workspaceId, createdAt })
      .execute();
  }
  for (const savedReply of savedReplies) {
    await database
      .insertInto('savedReplies')
      .values({ ...savedReply, workspaceId })
      .execute();
  }
  for (const flow of flows) {
    await database
      .insertInto('flows')
      .values({ ...flow, workspaceId, steps: JSON.stringify(flow.steps), updatedAt: new Date() })
      .execute();
  }
}
