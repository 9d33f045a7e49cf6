import {REASON_STATUS, Refusal} from '@companion/core';
import {uniq} from 'lodash-es';
import type {Row} from '../db/tables';
import type {Work} from '../db/transact';

/** A write, as it arrived. */
export interface Call {
  subject: string;
  key: string | undefined;
  /** The request in short, to tell a retry from a key used again for something else. */
  fingerprint: string;
}

export type Caller = Pick<Row<'users'>, 'id' | 'subject'>;
export type Answer = Pick<Row<'replies'>, 'status' | 'body'>;

const toAnswer = (outcome: unknown): Answer =>
  outcome instanceof Refusal
    ? {
        status: REASON_STATUS[outcome.body.reason],
        body: JSON.stringify(outcome.body),
      }
    : {status: 200, body: JSON.stringify(outcome)};

async function lockCallers({db, lock}: Work, calls: Call[]) {
  const subjects = uniq(calls.map(call => call.subject));
  const users = await lock(
    db
      .selectFrom('users')
      .select(['id', 'subject'])
      .where('subject', 'in', subjects)
      .orderBy('id'),
  ).execute();
  return new Map(users.map(user => [user.subject, user]));
}

async function earlierReplies({db}: Work, calls: Call[]) {
  const keys = calls.flatMap(call => call.key ?? []);
  if (keys.length === 0) {
    return [];
  }
  return db
    .selectFrom('replies')
    .selectAll()
    .where('key', 'in', keys)
    .execute();
}

/**
 * Locks each call's user, has `decide` settle the calls that are new, and gives
 * a retry the answer that its key got first. `decide` returns a reply or a
 * Refusal for each call, in order.
 */
export async function answerOnce<C extends Call>(
  work: Work,
  calls: C[],
  decide: (fresh: {call: C; user: Caller}[]) => Promise<unknown[]>,
): Promise<Answer[]> {
  const users = await lockCallers(work, calls);
  const stored = await earlierReplies(work, calls);
  const known = new Map(
    stored.map(reply => [
      reply.userId + reply.key,
      {fingerprint: reply.fingerprint, answer: reply as Answer},
    ]),
  );

  const fresh: {call: C; user: Caller; answer: Answer}[] = [];
  const answers = calls.map(call => {
    const user = users.get(call.subject);
    if (!user) {
      return toAnswer(new Refusal('no_account'));
    }
    const first = call.key && known.get(user.id + call.key);
    if (first) {
      return first.fingerprint === call.fingerprint
        ? first.answer
        : toAnswer(new Refusal('idempotency_key_reused'));
    }
    // Filled in below. A retry in this same batch shares the object.
    const answer = {status: 0, body: ''};
    if (call.key) {
      known.set(user.id + call.key, {fingerprint: call.fingerprint, answer});
    }
    fresh.push({call, user, answer});
    return answer;
  });
  if (fresh.length === 0) {
    return answers;
  }

  const outcomes = await decide(fresh);
  fresh.forEach(({answer}, index) =>
    Object.assign(answer, toAnswer(outcomes[index])),
  );
  const createdAt = work.now();
  const replies = fresh.flatMap(({call: {key, fingerprint}, user, answer}) =>
    key ? {userId: user.id, key, fingerprint, createdAt, ...answer} : [],
  );
  await work.insertAll('replies', replies);
  return answers;
}
