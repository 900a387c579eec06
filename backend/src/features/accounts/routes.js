import { passwordChangeForm, profileForm, signInForm, signUpForm } from '#rules/accountForms';
import { attempts, byAddress, byCaller } from '../../platform/http/rateLimits.js';
import { id, noContent, orNull, record, shapeOfForm, text } from '../../platform/http/shapes.js';
import { findProfile } from './queries.js';
import { changePassword, renameProfile, signIn, signUp } from './service.js';
import { endSessions } from './sessions.js';

const profile = record({ id, role: text, full_name: text, email: text, center_id: orNull(id) });
const session = record({ token: text, profile });

export function accountRoutes(app, ctx) {
  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public', rateLimit: attempts(60, 10, byAddress) },
      schema: {
        summary: 'Create an account',
        body: shapeOfForm(signUpForm),
        response: { 201: session },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await signUp(ctx, request.body, byAddress(request))),
  );

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Start a session',
        body: shapeOfForm(signInForm),
        response: { 200: session },
      },
    },
    (request) => signIn(ctx, request.body, byAddress(request)),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'any' }, schema: { summary: 'End this session', response: noContent } },
    async ({ caller }, reply) => {
      await endSessions(ctx, { token_hash: caller.token_hash });
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'any' },
      schema: { summary: 'The signed-in profile', response: { 200: profile } },
    },
    ({ caller }) => findProfile(ctx.db, caller.id),
  );

  app.patch(
    '/me',
    {
      config: { access: 'any' },
      schema: {
        summary: 'Correct the name',
        body: shapeOfForm(profileForm),
        response: { 200: profile },
      },
    },
    async ({ caller, body }) => renameProfile(ctx, caller, body),
  );

  app.post(
    '/me/password',
    {
      config: { access: 'any', rateLimit: attempts(10, 5, byCaller) },
      schema: {
        summary: 'Change the password and end the other sessions',
        body: shapeOfForm(passwordChangeForm),
        response: noContent,
      },
    },
    async ({ caller, body }, reply) => {
      await changePassword(ctx, caller, body);
      return reply.code(204).send();
    },
  );
}
