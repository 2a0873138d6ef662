import { blockPerson } from '@student-career/contract/people/relations';

import { follow } from '../../src/chat/testing/device';
import { signUpEmployer } from '../listings';
import type { TestServer } from '../server';

export const SIGNED_IN = [
  'student',
  'friend',
  'stranger',
  'blocked',
  'owner',
  'educator',
  'claimant',
  'moderator',
] as const;
export const SIGNED_OUT = ['suspended', 'nobody'] as const;
export const ANYONE = [...SIGNED_IN, ...SIGNED_OUT] as const;

export type Actor = (typeof ANYONE)[number];

export const allBut = (...left: Actor[]) => SIGNED_IN.filter((actor) => !left.includes(actor));

/** Private things are spelt so that they stand out in any answer. Each is listed with all who may read it. */
export const SECRETS: Record<string, readonly Actor[]> = {
  'secretstudent@': ['student', 'owner'],
  'secretfriend@': ['friend'],
  'secretowner@': ['owner'],
  'secretclaimant@': ['claimant', 'moderator'],
  '3.8765': ['student', 'owner'],
  '2.3456': ['friend'],
  // Both applied to a job, which shares no need flag.
  '"needFlag":true': ['student', 'friend'],
  secretcovernote: ['student', 'owner'],
  secretwithdrawnnote: ['friend'],
  secretdraft: ['owner'],
  secretpage: ['claimant', 'moderator'],
  secrethiddenlisting: ['owner', 'moderator'],
  secretsavednote: ['student'],
  secretentry: ['student'],
  secretreviewnote: ['owner'],
  secretsearch: ['student'],
  secretgoal: ['student'],
  secretgroup: ['student', 'friend'],
  secretinterview: ['student', 'owner'],
  secretpost: allBut('blocked'),
  secretcomment: allBut('blocked'),
  secrethiddenpost: ['student', 'moderator'],
  secretreason: ['stranger', 'moderator'],
  // The student's name, which is kept from the person whom they blocked.
  Shyname: allBut('blocked'),
};

/** The student owns most things. The friend is in their group, and the owner's company has their application. */
export const assembleCast = async (server: TestServer) => {
  const student = await server.signUp({
    name: 'Shyname Student',
    email: 'secretstudent@example.org',
    gpa: 3.8765,
    needFlag: true,
    openToUniversities: true,
    coins: 500,
  });
  const friend = await server.signUp({ email: 'secretfriend@example.org', gpa: 2.3456, needFlag: true });
  // A verified educator, so that the block must hold against the one role that can list students.
  const blocked = await signUpEmployer(server, { type: 'university' });
  const owner = await signUpEmployer(server);
  await server.ctx.db
    .updateTable('users')
    .set({ email: 'secretowner@example.org' })
    .where('id', '=', owner.id)
    .execute();
  await follow(friend, student);
  await follow(student, friend);
  await student.call(blockPerson, { params: { userId: blocked.id } });
  return {
    student,
    friend,
    blocked,
    owner,
    stranger: await server.signUp(),
    educator: await signUpEmployer(server, { type: 'university' }),
    claimant: await server.signUp({ role: 'professional', email: 'secretclaimant@example.org' }),
    moderator: await server.signUp({ role: 'moderator' }),
    suspended: await server.signUp(),
    nobody: server.nobody,
  };
};
