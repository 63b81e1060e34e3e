import * as z from 'zod/mini';

export const text = z.string();
export const maybeText = z.nullable(text);
export const day = z.string().check(z.meta({ format: 'date' }));
export const instant = z.string().check(z.meta({ format: 'date-time' }));
export const paise = z.int();
