import { adyen } from './adyen/api';
import { msg91 } from './msg91';
import { type Answer, type Call, enforce, Refusal, reply, type SandboxRequest } from './protocol';
import { razorpay } from './razorpay/api';
import type { World } from './world';

const PROVIDERS = [adyen, razorpay, msg91].map((provider) => ({
  ...provider,
  patterns: Object.entries(provider.routes).map(([route, handler]) => ({
    pattern: new RegExp(`^${route.replaceAll(/:\w+/g, '([^/]+)')}/?$`),
    handler,
  })),
}));

/** Passes a request to the provider that its path names, and books any rule that it breaks. */
export function route(world: World, request: SandboxRequest): Answer {
  const url = new URL(request.url, 'http://sandbox.invalid');
  const provider = PROVIDERS.find(({ name }) => url.pathname.startsWith(`/${name}/`));
  if (!provider) return reply({ message: 'The sandbox serves /adyen, /razorpay and /msg91.' }, 404);

  const call: Call = {
    path: url.pathname.slice(provider.name.length + 1),
    query: url.searchParams,
    headers: Object.fromEntries(
      Object.entries(request.headers).map(([name, text]) => [name.toLowerCase(), text?.toString()]),
    ),
    body: request.body ?? '',
  };
  const line = `${request.method} ${call.path}`;
  try {
    enforce(provider.isAuthorised(call), 'authentication', 'Authentication failed.', {
      status: 401,
    });
    for (const { pattern, handler } of provider.patterns) {
      const match = pattern.exec(line);
      if (match) return handler(world, call, ...match.slice(1));
    }
    throw new Refusal('unknown_call', 'The requested URL was not found.', { status: 404 });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.rule) {
      const { violations } = world.books;
      violations.put(String(violations.size), {
        provider: provider.name,
        rule: error.rule,
        call: line,
        detail: error.message,
        at: world.now(),
      });
    }
    return provider.wordRefusal(error, call);
  }
}
