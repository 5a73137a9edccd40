import type { Write } from '@pit/core/schemas/write';
import { expect } from 'vitest';
import type { Transport } from '../../app/src/services/backend/transport';
import { keyOf } from '../../app/src/store/queue/entry';

/** Every put and patch of the simulation carries a number of its own. */
export function markOf(write: Write): string | undefined {
  if (write.op === 'patchSettings') {
    return write.input.monthlySpending ?? write.input.expectedReturn;
  }
  return 'input' in write ? (write.input.name ?? undefined) : undefined;
}

/** Stands at the server's door and notes which phone made which revision. */
export function witness(server: Transport) {
  /** Two phones that make the same deletion are both its authors. */
  const authors = new Set<string>();
  const revisionByMutation = new Map<string | undefined, number>();
  const accepted = new Map<
    string,
    { mutationId?: string; key: string; revision: number }
  >();

  function note(write: Write, revision: number, token?: string) {
    const { mutationId } = write;
    const key = keyOf(write);
    const mark = markOf(write);
    expect(revision, 'a replay made a new revision').toBe(
      revisionByMutation.get(mutationId) ?? revision,
    );
    revisionByMutation.set(mutationId, revision);
    authors.add(`${key}@${revision} ${token}`);
    if (mark) {
      const first = accepted.get(mark) ?? { mutationId, key, revision };
      expect(mutationId, `${mark} was saved twice`).toBe(first.mutationId);
      accepted.set(mark, first);
    }
  }

  const transport: Transport = async request => {
    const reply = await server(request);
    expect(reply.status, reply.text).toBeLessThan(500);
    if (request.path === '/writes' && reply.status === 200) {
      const { appliedRevision } = JSON.parse(reply.text);
      note(request.body as Write, appliedRevision, request.token);
    }
    return reply;
  };

  return {
    transport,
    accepted,
    /** Whether another phone made a revision after `from`, up to `to`. */
    othersWrote(key: string, token: string, from: number, to: number) {
      return Array.from({ length: to - from }, (_, step) =>
        authors.has(`${key}@${from + step + 1} ${token}`),
      ).includes(false);
    },
  };
}
