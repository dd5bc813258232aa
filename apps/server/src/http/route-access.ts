import { idSchema } from '@inbox/domain';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import {
  authenticateMember,
  authenticateUser,
  type AuthenticatedMember,
  type AuthenticatedUser,
} from '../modules/auth/authentication';
import { ForbiddenError, InvalidRequestError, UnauthorizedError } from './api-errors';
import type { ApiServer } from './api-server';

export type RouteAccess = 'public' | 'user' | 'member' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: 'public' | 'user';
  }

  interface FastifyRequest {
    /** Set on routes with `access: 'user'`. */
    user: AuthenticatedUser;
    /** Set on routes that declare no `access`. */
    member: AuthenticatedMember;
  }
}

/** A route requires a workspace member unless it declares otherwise. Routes under `/admin` require an administrator. */
export function getRouteAccess(url: string, config: FastifyContextConfig | undefined): RouteAccess {
  return url.startsWith('/admin/') ? 'admin' : (config?.access ?? 'member');
}

/** Authenticates each request before its body is read. */
export function registerAccessControl(app: ApiServer, context: ServerContext): void {
  app.decorateRequest('user');
  app.decorateRequest('member');

  app.addHook('onRequest', async (request) => {
    const { url, config } = request.routeOptions;
    const access = url === undefined ? 'public' : getRouteAccess(url, config);
    if (access === 'public') {
      return;
    }

    const accessToken = getBearerToken(request);
    if (access === 'user') {
      request.user = await authenticateUser(context, accessToken);
      return;
    }

    request.member = await authenticateMember(context, accessToken, getWorkspaceId(request));
    if (access === 'admin' && request.member.role !== 'admin') {
      throw new ForbiddenError('admin_required', `Route requires role=admin, got role=${request.member.role}`);
    }
  });
}

/** Declares `access: 'public'` on every route that a plugin adds to `scope`. */
export function allowPublicAccess(scope: ApiServer): void {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new UnauthorizedError('invalid_access_token', 'Expected the header "Authorization: Bearer <token>"');
  }
  return token;
}

function getWorkspaceId(request: FastifyRequest): string {
  const result = idSchema.safeParse(request.headers['x-workspace-id']);
  if (!result.success) {
    throw new InvalidRequestError('invalid_request', 'Expected a UUID in the X-Workspace-Id header');
  }
  return result.data;
}
