import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { PGlite } from '@electric-sql/pglite';
import { attachmentSchema } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import { toShorthand } from '@student-career/contract/chat/attachments/shorthand';
import { expect, onTestFinished, test } from 'vitest';

import { knownMigrations } from '../../platform/database/migrate';
import { shippedFile } from '../../platform/files';

test('a message that was stored with a photo, a listing and a booked interview keeps all three', async () => {
  const database = new PGlite();
  onTestFinished(() => database.close());
  const id = randomUUID();
  const slots = ['2100-01-04T10:00:00.000Z', '2100-01-05T10:00:00.000Z'];
  const subject = { title: 'Analyst', orgName: 'Harbour' };
  const old = {
    imageUrl: `/media/${id}`,
    imageSize: { width: 40, height: 30 },
    listing: { id, ...subject },
    interview: { applicationId: id, ...subject, slots, minutes: 30, place: 'Pier 4', picked: slots[1] },
  };

  for (const name of await knownMigrations()) {
    if (name.endsWith('_attachments')) {
      await database.exec(`
        insert into users (id, name, created_at) values ('${id}', 'Mei', now());
        insert into media (id, owner_id, type, mime_type, name, bytes, created_at)
        values ('${id}', '${id}', 'image', 'image/png', 'a.png', 1, now());
        insert into conversations (id, name, active_at) values ('${id}', 'Class', now())`);
      await database.query(
        `insert into messages (id, conversation_id, seq, version, created_at, image_url, image_size, listing, interview)
        values ($1, $1, 1, 1, now(), $2, $3, $4, $5)`,
        [id, ...Object.values(old)],
      );
    }
    await database.exec(await readFile(shippedFile(`migrations/${name}.sql`), 'utf8'));
  }

  const { rows } = await database.query<{ attachments: Attachment[] }>(`
    select attachments from messages
    join message_uploads on message_uploads.message_id = id join booked_meetings on booked_meetings.message_id = id
    where words @@ starting_with('analy')`);
  const { attachments } = rows[0]!;
  expect(toShorthand(attachments)).toMatchObject(old);
  for (const attachment of attachments) await attachmentSchema.validate(attachment, { strict: true });
});
