import * as z from 'zod/mini';
import { fine, type Probe, wrong } from '../findings';
import type { Msg91Settings } from '../settings';

const Versions = z.object({ data: z.array(z.unknown()).check(z.minLength(1)) });

/** MSG91 can accept an SMS under a wrong key or template and drop it, so each one is looked up. */
export function msg91Probes({ url, authKey, templateSettings }: Msg91Settings): Probe[] {
  return Object.entries(templateSettings).map(([setting, template_id]) => ({
    subject: setting,
    keySetting: 'MSG91_AUTH_KEY',
    urlSetting: 'MSG91_URL',
    request: {
      method: 'POST',
      url: `${url}/api/v5/sms/getTemplateVersions`,
      headers: { authkey: authKey, 'content-type': 'application/json' },
      body: JSON.stringify({ template_id }),
    },
    judge: (json) =>
      Versions.safeParse(json).success
        ? fine('MSG91 knows this template.')
        : wrong('MSG91 has no such template under MSG91_AUTH_KEY.'),
  }));
}
