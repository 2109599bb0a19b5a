import sharp from 'sharp';
import { createClients } from '#client/index.ts';
import type { RouteBody } from '#core/contract/types.ts';
import type { Language } from '#core/languages.ts';
import type { Visibility } from '#core/presence/visibility.ts';

export interface MemberOptions extends Partial<RouteBody<'PUT /me/profile'>> {
  email?: string;
  language?: Language;
  /** Open lasts until switched off. */
  visibility?: Visibility;
  /** `false` stops after the sign-in. */
  onboarded?: boolean;
  photo?: Uint8Array<ArrayBuffer>;
}

/** A server, and the way to read the code that it sent to an address. */
export interface SignUpAt {
  url: string;
  codeSentTo(address: string): string | undefined | Promise<string | undefined>;
}

export const plainPhoto = async (background = 'teal', width = 16, height = width) =>
  new Uint8Array(
    await sharp({ create: { width, height, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );

let made = 0;
let usualPhoto: Uint8Array<ArrayBuffer> | undefined;

/** Signs a member up through the public API. Their push token is `pushToken`. */
export async function signUp(server: SignUpAt, options: MemberOptions = {}) {
  const {
    email = `member${++made}@example.org`,
    language,
    visibility,
    onboarded = true,
    photo,
    ...profile
  } = options;
  const visitor = createClients({ baseUrl: server.url }).data;
  const { challenge } = await visitor.call('POST /auth/code', { body: { email, language } });
  const code = (await server.codeSentTo(email)) ?? '';
  const { token = '', memberId: id } = await visitor.call('POST /auth/session', {
    body: { challenge, code },
  });

  const clients = createClients({ baseUrl: server.url, token });
  const { call, subscribe } = clients.data;
  const pushToken = `ExponentPushToken[${id}]`;
  if (onboarded) {
    const body = {
      firstName: 'Alex',
      birthDate: '1990-04-23',
      acceptTerms: true as const,
      ...profile,
    };
    await call('PUT /me/profile', { body });
    await call('POST /me/photos', {
      file: { bytes: photo ?? (usualPhoto ??= await plainPhoto()), type: 'image/jpeg' },
    });
    await call('PUT /me/push-token', { body: { token: pushToken, platform: 'ios' } });
    if (visibility) await call('PUT /me/visibility', { body: { mode: visibility, until: null } });
  }
  return { id, email, token, pushToken, call, subscribe, clients };
}
