import type { Media } from '@student-career/contract/platform/media';
import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    media: Omit<Media, 'url'> & {
      id: string;
      url: GeneratedAlways<string>;
      ownerId: string;
      mimeType: string;
      /** Readable by anyone who has its address, which cannot be guessed, while a profile or page shows it. */
      isPublic: Generated<boolean>;
      createdAt: Timestamp;
    };
    /** Filled by a trigger when a row of `media` goes. */
    discardedFiles: { id: string };
    mediaPasses: { tokenHash: string; mediaId: string; userId: string; expiresAt: Timestamp };
  }
}
