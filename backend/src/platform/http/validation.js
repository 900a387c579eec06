import Ajv from 'ajv';
import { invalid, notFound } from '../errors.js';
import { FORMATS } from './shapes.js';

function createAjv(options) {
  const ajv = new Ajv({ useDefaults: true, validateSchema: false, ...options });
  for (const [name, { validate }] of Object.entries(FORMATS)) ajv.addFormat(name, validate);
  return ajv;
}

function describe({ keyword, params, instancePath, message }) {
  const steps = [...instancePath.split('/').slice(1), params.missingProperty].filter(Boolean);
  const field = steps.join('.').replace(/\.(\d+)/g, '[$1]') || 'body';
  const problems = {
    required: () => 'is required',
    format: () => FORMATS[params.format].problem,
    enum: () => `must be one of: ${params.allowedValues.join(', ')}`,
  };
  return { [field]: `${field} ${problems[keyword]?.() ?? message}.` };
}

/** Fastify's validator compiler. A body's types are taken as sent; a URL's are converted. */
export function createValidatorCompiler() {
  // No handler sees a field that its route does not name. One called toString would crash a form.
  const strict = createAjv({ removeAdditional: 'all' });
  // With strict numbers, the text "Infinity" is converted and then skips every bound.
  const converting = createAjv({ coerceTypes: 'array', strictNumbers: false });

  return ({ schema, httpPart }) => {
    // Compiled on first use, which keeps the start of the server short.
    let validate;
    return (value) => {
      validate ??= (httpPart === 'body' ? strict : converting).compile(schema);
      if (validate(value)) return true;
      if (httpPart === 'params') return { error: notFound('record') };
      return { error: invalid(describe(validate.errors[0])) };
    };
  };
}
