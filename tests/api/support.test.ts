import { expect, test } from 'vitest';
import { readSettings } from '../../server/startup/settings';
import { serverForFile } from '../support/shared-server';

const server = await serverForFile({ env: { SUPPORT_PHONE: '+91 80 1234-5678' } });

test("the operator's contact needs no sign-in", async () => {
  expect((await server.get('/config')).support).toEqual({ phone: '+91 80 1234-5678', email: null });
});

test.each(['SUPPORT_PHONE', 'SUPPORT_EMAIL'])('a %s that reaches nobody is refused', (name) => {
  expect(() => readSettings({ [name]: 'ask at the desk' }, 'dist/app')).toThrow(`${name} must be`);
});
