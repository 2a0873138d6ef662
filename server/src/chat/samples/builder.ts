import type { ConversationSettings } from '@student-career/contract/chat/conversations';
import type { DirectoryEntry } from '@student-career/contract/chat/groups';
import type { NewMessage } from '@student-career/contract/chat/messages';

import { sampleAccount } from '../../people/accounts/samples';
import type { SamplePerson } from '../../people/accounts/samples';
import { minutesEarlier } from '../../platform/backdate';
import type { Context } from '../../platform/context';
import { changeSettings, markRead } from '../conversations/settings';
import { startConversation } from '../conversations/start';
import { list } from '../groups/directory';
import { join } from '../groups/joining';
import { requireMembership } from '../membership';
import { react, vote } from '../messages/respond';
import { prepareMessage } from '../messages/prepare';
import { star } from '../messages/stars';
import { storeMessages } from '../messages/store';

export const sampleId = async (ctx: Context, person: SamplePerson): Promise<string> =>
  (await sampleAccount(ctx, person)).id;

/** One sample conversation, played through the real rules. Times are in minutes before now. */
export class SampleConversation {
  private constructor(
    private readonly ctx: Context,
    private readonly id: string,
  ) {}

  /** The first of `people` starts it. */
  static async open(
    ctx: Context,
    ago: number,
    people: SamplePerson[],
    name?: string,
  ): Promise<SampleConversation> {
    const [founderId = '', ...memberIds] = await Promise.all(people.map((person) => sampleId(ctx, person)));
    return new SampleConversation(
      ctx,
      await startConversation(minutesEarlier(ctx, ago), founderId, { memberIds, name }),
    );
  }

  /** Returns the message's id. */
  async say(ago: number, person: SamplePerson, text: string, extras: NewMessage = {}): Promise<string> {
    const ctx = minutesEarlier(this.ctx, ago);
    const sender = { conversationId: this.id, authorId: await sampleId(ctx, person) };
    const [stored = new Error('Nothing was stored.')] = await storeMessages(ctx, [
      await prepareMessage(ctx, sender, { text, ...extras }),
    ]);
    if (stored instanceof Error) throw stored;
    const { id } = await ctx.db
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and({ conversationId: this.id, seq: stored.seq }))
      .executeTakeFirstOrThrow();
    return id;
  }

  async react(messageId: string, emoji: string, ...people: SamplePerson[]): Promise<void> {
    for (const person of people) await react(this.ctx, await sampleId(this.ctx, person), messageId, emoji);
  }

  async vote(messageId: string, options: number[], ...people: SamplePerson[]): Promise<void> {
    for (const person of people) await vote(this.ctx, await sampleId(this.ctx, person), messageId, options);
  }

  async star(messageId: string, person: SamplePerson): Promise<void> {
    await star(this.ctx, await sampleId(this.ctx, person), messageId, true);
  }

  async list(admin: SamplePerson, entry: DirectoryEntry): Promise<void> {
    await list(this.ctx, await sampleId(this.ctx, admin), this.id, entry);
  }

  async askToJoin(person: SamplePerson): Promise<void> {
    await join(this.ctx, await sampleId(this.ctx, person), { conversationId: this.id, needsApproval: true });
  }

  async readBy(...people: SamplePerson[]): Promise<void> {
    for (const person of people) await markRead(this.ctx, await this.member(person));
  }

  async set(person: SamplePerson, settings: Partial<ConversationSettings>): Promise<void> {
    await changeSettings(this.ctx, await this.member(person), settings);
  }

  private async member(person: SamplePerson) {
    return requireMembership(this.ctx, await sampleId(this.ctx, person), this.id);
  }
}
