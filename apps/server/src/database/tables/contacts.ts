import type { CustomFieldType, CustomValue, TagColor } from '@inbox/domain';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface ContactTables {
  contacts: {
    id: Generated<string>;
    workspaceId: string;
    name: string;
    /** `normalizeSearchText(name)`. */
    normalizedName: string;
    sortName: GeneratedAlways<string>;
    /** A name that staff entered is never replaced by a provider's profile name. */
    isNameEdited: Generated<boolean>;
    phone: string | null;
    email: string | null;
    blocked: Generated<boolean>;
    customValues: Generated<Record<string, CustomValue>>;
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
    version: Generated<number>;
  };
  tags: {
    id: Generated<string>;
    workspaceId: string;
    label: string;
    color: TagColor;
  };
  contactTags: {
    contactId: string;
    tagId: string;
  };
  customFields: {
    id: Generated<string>;
    workspaceId: string;
    key: string;
    label: string;
    type: CustomFieldType;
    options: string[] | null;
    createdAt: Generated<Date>;
  };
  contactNotes: {
    id: Generated<string>;
    contactId: string;
    authorId: string;
    body: string;
    createdAt: Generated<Date>;
  };
}

export type ContactRow = Selectable<ContactTables['contacts']>;
