import { z } from 'zod';
import { byId, day, id, instant, lat, lng, requiredText, text } from '../contract/fields.ts';
import type { ErrorTable, RouteTable } from '../contract/route.ts';
import { LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { VISIBILITY_MODES } from '../presence/visibility.ts';
import { byField, type About, type Field } from './about.ts';

function schemaOf(field: Field): z.ZodType {
  switch (field.kind) {
    case 'name':
      return requiredText(field.most);
    case 'text':
      return text(field.most);
    case 'flag':
      return z.boolean();
    case 'choices':
      return z
        .array(z.enum(field.of))
        .max(field.most)
        .overwrite((chosen) => [...new Set(chosen)]);
  }
}

export const about = z.object(
  byField(schemaOf) as { [Name in keyof About]: z.ZodType<About[Name], About[Name]> },
);

const homeCity = z.object({ name: requiredText(LIMITS.text.placeName), lat, lng });
export type HomeCity = z.infer<typeof homeCity>;

const ownPhoto = z.object({ id, url: z.string() });

export const me = about.extend({
  id,
  /** Empty until the profile is first saved. */
  firstName: z.string(),
  /** The e-mail address or phone number that signs in. */
  address: z.string(),
  birthDate: day.nullable(),
  homeCity: homeCity.nullable(),
  photos: z.array(ownPhoto),
  visibility: z.enum(VISIBILITY_MODES),
  /** When a timed Open ends, and the mode it then returns to. */
  openUntil: instant.nullable(),
  lastingVisibility: z.enum(VISIBILITY_MODES),
  /** 32 bytes in hex. With it a device locks the private zones that it keeps after sign-out. */
  zoneKey: z.string(),
  language: z.enum(LANGUAGES),
  onboarded: z.boolean(),
  moderator: z.boolean(),
  termsAcceptedAt: instant.nullable(),
  createdAt: instant,
});
export type Me = z.infer<typeof me>;

export const profileRoutes = {
  'GET /me': { summary: "The member's own account", access: 'signedIn', response: me },
  'PUT /me/profile': {
    summary:
      'Save the profile. A field left out keeps its value; the first save needs a birth date',
    access: 'signedIn',
    body: about.partial().extend({
      firstName: about.shape.firstName,
      birthDate: day.optional(),
      homeCity: homeCity.nullable().optional(),
      acceptTerms: z.literal(true).optional(),
    }),
    response: me,
  },
  'PUT /me/language': {
    summary: 'Choose the language of mail and notifications',
    access: 'signedIn',
    body: z.object({ language: z.enum(LANGUAGES) }),
    response: me,
  },
  'POST /me/photos': {
    summary:
      'Add a photo: JPEG, PNG, WebP, AVIF or GIF. It takes the place of the one it `replaces`',
    access: 'signedIn',
    query: z.object({ replaces: id.optional() }),
    upload: true,
    response: ownPhoto,
  },
  'PUT /me/photos/order': {
    summary: 'Put the photos in this order',
    access: 'signedIn',
    body: z.object({ ids: z.array(id).max(LIMITS.photo.perMember) }),
    response: me,
  },
  'DELETE /me/photos/:id': {
    summary: 'Remove a photo',
    access: 'signedIn',
    params: byId,
    response: me,
  },
  'GET /photos/:id': {
    summary: 'A photo, while the viewer may see it. `size=small` suits a list row',
    access: 'signedIn',
    params: byId,
    query: z.object({ size: z.enum(['small', 'large']).default('large') }),
    download: 'image/jpeg',
  },
} satisfies RouteTable;

export const profileErrors = {
  underage: [400, `You must be ${LIMITS.age.min} or older to use Proximity.`],
  implausible_birth_date: [400, 'Check the year of this birth date.'],
  birth_date_fixed: [409, 'A birth date cannot be changed.'],
  too_many_photos: [409, `A profile holds at most ${LIMITS.photo.perMember} photos.`],
  last_photo: [409, 'A profile needs one photo. Add another before removing this one.'],
  photo_heic: [415, 'HEIC photos are not accepted. Convert this one to JPEG.'],
  photo_unreadable: [415, 'This is not a whole JPEG, PNG, WebP, AVIF or GIF picture.'],
  photo_too_many_pixels: [413, `A photo has at most ${LIMITS.photo.pixels / 1e6} megapixels.`],
} satisfies ErrorTable;
