import type { ApiError } from '#core/api-error.ts';
import type { Message } from '#core/chat/contract.ts';
import { SEND_PATIENCE_MS } from '#core/chat/rules.ts';
import type { KeyValueStore, Outbox, Transport, UnsentMessage } from '#core/clients.ts';
import { SECOND } from '#core/time.ts';
import { toApiError } from './failures.ts';
import { createOutboxStore } from './outbox-store.ts';
import { backoffMs } from './socket.ts';

interface OutboxParts {
  call: Transport['call'];
  storage: KeyValueStore;
  newId: () => string;
  onSent: (message: Message) => void;
}

const isSending = (message: UnsentMessage) => message.localState === 'sending';

const isRefusal = ({ status, code }: ApiError) =>
  status >= 400 && status < 500 && code !== 'rate_limited' && code !== 'unavailable';

/** Sends one message at a time, each under an id of its own, so that none overtakes or repeats. */
export function createOutbox({ call, storage, newId, onSent }: OutboxParts) {
  const unsent = createOutboxStore(storage);
  let opened = open();
  let closed = false;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let nextExpiry: ReturnType<typeof setTimeout> | undefined;
  let inFlight: { threadId: string; attempt: AbortController } | undefined;
  let failures = 0;
  let answeredAt = 0;

  function amend(which: (message: UnsentMessage) => boolean, fields: Partial<UnsentMessage>) {
    unsent.update((all) => all.filter(which).forEach((message) => Object.assign(message, fields)));
  }

  function remove(ids: string[]) {
    const kept = unsent.get().filter(({ id }) => !ids.includes(id));
    if (kept.length < unsent.get().length) unsent.set(kept);
  }

  /** A long queue that is moving has not failed, so each answer starts the wait again. */
  const deadline = ({ queuedAt }: UnsentMessage) =>
    Math.max(queuedAt, answeredAt) + SEND_PATIENCE_MS;

  function expire() {
    clearTimeout(nextExpiry);
    amend((message) => deadline(message) <= Date.now(), { localState: 'failed' });
    // A call's own retries must not deliver what is shown as failed and waits for the member.
    const waiting = unsent.get().filter(({ threadId }) => threadId === inFlight?.threadId);
    if (waiting.length > 0 && !waiting.some(isSending)) inFlight?.attempt.abort();
    void unsent.save();
    const soonest = Math.min(...unsent.get().filter(isSending).map(deadline));
    if (soonest < Infinity) nextExpiry = setTimeout(expire, soonest - Date.now());
  }

  /** Resolves to how long to wait before the next try. */
  async function deliver({ id, threadId, body, preset }: UnsentMessage, signal: AbortSignal) {
    try {
      const message = await call('PUT /threads/:id/messages/:messageId', {
        params: { id: threadId, messageId: id },
        body: { body, preset },
        signal,
      });
      onSent(message);
      remove([id]);
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code === 'rate_limited') {
        answeredAt = Date.now();
        return (error.body.retryAfterSeconds ?? 1) * SECOND;
      }
      if (!isRefusal(error)) return backoffMs(failures++, 4 * SECOND);
      amend((message) => message.id === id, { localState: 'failed', refusal: error.code });
    }
    answeredAt = Date.now();
    failures = 0;
    return 0;
  }

  function flush() {
    if (closed) return;
    expire();
    const threadId = unsent.get().find(isSending)?.threadId;
    const oldest = unsent.get().find((other) => other.threadId === threadId && !other.refusal);
    if (inFlight || !oldest) return;
    clearTimeout(nextTry);
    inFlight = { threadId: oldest.threadId, attempt: new AbortController() };
    void deliver(oldest, inFlight.attempt.signal).then((waitMs) => {
      inFlight = undefined;
      if (waitMs === 0) flush();
      else if (!closed) nextTry = setTimeout(flush, waitMs);
    });
  }

  function open() {
    return unsent.load().then(flush);
  }

  async function change(edit: () => void) {
    await opened;
    edit();
    flush();
    await unsent.save();
  }

  const queued = () => ({ localState: 'sending', queuedAt: Date.now() }) as const;
  const failedIn = (threadId: string) => (message: UnsentMessage) =>
    message.threadId === threadId && !isSending(message);

  const outbox: Outbox = {
    get: unsent.get,
    subscribe: unsent.subscribe,
    send: (threadId, draft) =>
      change(() => {
        amend((message) => failedIn(threadId)(message) && !message.refusal, queued());
        unsent.update((all) => all.push({ ...draft, id: newId(), threadId, ...queued() }));
      }),
    retry: (threadId) =>
      change(() => amend(failedIn(threadId), { ...queued(), refusal: undefined })),
    discard: (id) => change(() => remove([id])),
  };

  return {
    outbox,
    flush,
    clear: unsent.clear,
    reopen: () => void (opened = open()),
    /** For messages seen in their thread, whose own answer may have been lost. */
    confirm(messages: readonly Message[]) {
      remove(messages.map(({ id }) => id));
      void unsent.save();
    },
    close() {
      closed = true;
      inFlight?.attempt.abort();
      clearTimeout(nextTry);
      clearTimeout(nextExpiry);
    },
  };
}
