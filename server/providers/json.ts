import * as z from 'zod/mini';

/** Undefined where the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A field that we can do without: anything but text reads as absent. */
export const optionalText = z.catch(z.optional(z.string()), undefined);

/** An id that is safe to store and to put in a URL's path. */
export const providerId = z.string().check(z.regex(/^[\w-][\w.-]{0,255}$/));
export const optionalId = z.catch(z.optional(providerId), undefined);

/** An address that is safe to give a person as a link. */
export const webLink = z.string().check(z.regex(/^https?:\/\/\S+$/));
