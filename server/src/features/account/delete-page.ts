import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, type FailureCode } from '#core/api-error.ts';
import { id, text } from '#core/contract/fields.ts';
import type { Language } from '#core/languages.ts';
import type { Context } from '#server/context.ts';
import { isEmail } from '#server/features/auth/address.ts';
import { redeemCode, sendCode } from '#server/features/auth/codes.ts';
import { html } from '#server/http/html.ts';
import { pageLanguage, sendPage } from '#server/http/page.ts';
import { deleteTexts } from './delete-texts.ts';
import { deleteAccount } from './deletion.ts';

const form = z.object({
  address: text(254).default(''),
  challenge: id.optional(),
  code: text(40).default(''),
});
type Form = z.infer<typeof form>;
type Step = Partial<Form> & { failure?: FailureCode; done?: true };

/** The code proves the address, so a suspended member, who cannot sign in, can use this too. */
async function takeStep(
  ctx: Context,
  { address, challenge, code }: Form,
  language: Language,
  ip: string,
): Promise<Step> {
  if (!challenge) {
    const to = isEmail(address) || !ctx.sms ? { email: address } : { phone: address };
    return { address, challenge: await sendCode(ctx, { ...to, language }, ip) };
  }
  await redeemCode(ctx, { challenge, code }, async (change, proven) => {
    const member = await change.sql
      .selectFrom('members')
      .select('key')
      .where('address', '=', proven.address)
      .executeTakeFirst();
    if (member) await deleteAccount(change, ctx, member.key);
  });
  return { done: true };
}

function render({ address = '', challenge, failure, done }: Step, language: Language) {
  const t = deleteTexts[language];
  if (done) return html`<p role="status">${t.done}</p>`;
  const error = html`<p id="error" class="error" role="alert">
    ${failure && (t.errors[failure] ?? t.failed)}
  </p>`;
  const fields = challenge
    ? html`<input type="hidden" name="challenge" value="${challenge}" />
        <input type="hidden" name="address" value="${address}" />
        <label for="code">${t.code(address)}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          maxlength="40"
          aria-describedby="error"
          aria-invalid="${String(!!failure)}"
          required
        />
        ${error}
        <button class="button danger">${t.confirm}</button>`
    : html`<label for="address">${t.address}</label>
        <input
          id="address"
          name="address"
          value="${address}"
          inputmode="email"
          autocomplete="email"
          maxlength="254"
          aria-describedby="error"
          aria-invalid="${String(!!failure)}"
          required
        />
        ${error}
        <button class="button">${t.send}</button>`;
  return html`<p>${t.what}</p>
    <form method="post">${fields}</form>
    ${challenge && html`<a class="button quiet" href="?lang=${language}">${t.restart}</a>`}`;
}

export async function mountDeletePage(app: FastifyInstance, ctx: Context) {
  function show(request: FastifyRequest, reply: FastifyReply, step: Step = {}) {
    const language = pageLanguage(request);
    const { title } = deleteTexts[language];
    return sendPage(ctx, reply, {
      language,
      title,
      body: html`<h1>${title}</h1>
        ${render(step, language)}`,
    });
  }

  await app.register(async (page) => {
    await page.register(formBody);
    page.get('/delete-account', (request, reply) => show(request, reply));
    page.post<{ Body: Form }>(
      '/delete-account',
      { schema: { body: form } },
      async (request, reply) => {
        try {
          return show(
            request,
            reply,
            await takeStep(ctx, request.body, pageLanguage(request), request.ip),
          );
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          const { address, challenge } = request.body;
          const step = {
            address,
            challenge: error.code === 'code_expired' ? undefined : challenge,
          };
          return show(request, reply.code(error.status), { ...step, failure: error.code });
        }
      },
    );
  });
}
