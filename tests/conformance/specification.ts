import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv/dist/2020.js';

const pointer = (path) =>
  path.map((part) => encodeURIComponent(String(part).replaceAll('/', '~1'))).join('/');

/** One of Adyen's OpenAPI files. Each check returns its mismatches, in words. */
export function openSpecification(folder, file) {
  const document = JSON.parse(readFileSync(join(folder, file), 'utf8'));
  const ajv = new Ajv({ strict: false, validateFormats: false, allErrors: true });
  ajv.addSchema(document, file);

  function checkBody(label, place, body) {
    const content = place.reduce((node, key) => node?.[key], document)?.content;
    if (!content) return body ? [`${label} should have no body`] : [];
    const [type] = Object.keys(content);
    const validate = ajv.getSchema(`${file}#/${pointer([...place, 'content', type, 'schema'])}`);
    if (!body) return [`${label} has no body`];
    if (validate(JSON.parse(body))) return [];
    return validate.errors.map(
      ({ instancePath, message, params }) =>
        `${label}${instancePath} ${message} ${JSON.stringify(params)}`,
    );
  }

  function checkQuery({ parameters = [] }, query) {
    const declared = parameters.filter((parameter) => parameter.in === 'query');
    const missing = declared.filter(({ name, required }) => required && !query.has(name));
    const unknown = [...query.keys()].filter((key) => !declared.some(({ name }) => name === key));
    return [
      ...missing.map(({ name }) => `the query lacks ${name}`),
      ...unknown.map((name) => `the query has an undeclared ${name}`),
    ];
  }

  return {
    checkCall(method, url, requestBody, { status, body }) {
      const [path, query] = url.split('?');
      const verb = method.toLowerCase();
      const template = Object.keys(document.paths).find(
        (one) =>
          document.paths[one][verb] && new RegExp(`^${one.replace(/{\w+}/g, '[^/]+')}$`).test(path),
      );
      if (!template) return { name: `${method} ${path}`, faults: [`is not in ${file}`] };
      const place = ['paths', template, verb];
      const operation = document.paths[template][verb];
      const { responses } = operation;
      // Adyen lists no errors at all for a few operations. They share those of the whole API.
      const answerFaults = responses[status]
        ? checkBody('answer', [...place, 'responses', status], body)
        : Object.keys(responses).every((code) => code < 400) && status >= 400
          ? checkBody('answer', ['paths', '/payments', 'post', 'responses', status], body)
          : [`the status ${status} is not declared`];
      const faults = [
        ...checkQuery(operation, new URLSearchParams(query)),
        ...checkBody('request', [...place, 'requestBody'], requestBody),
        ...answerFaults,
      ];
      return { name: `${method} ${template}`, faults };
    },

    checkWebhook(type, body) {
      const key = [type, `/${type}`].find((one) => document.webhooks[one]);
      const faults = key
        ? checkBody('webhook', ['webhooks', key, 'post', 'requestBody'], body)
        : [`is not in ${file}`];
      return { name: type, faults };
    },
  };
}
