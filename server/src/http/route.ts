import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { UserRole } from '../db/schema/index.ts';
import type { AppDependencies, RequestContext } from '../dependencies.ts';

/** Writes a non-JSON response. It runs after the commit, so a slow download holds no database connection. */
export type ResponseWriter = (response: Response, dependencies: AppDependencies) => Promise<void>;

/** A JSON schema, the media type of a file, or undefined for 204 No Content. */
type ResponseDeclaration = z.ZodType | { mediaType: string } | undefined;

type HandlerResult<Declaration> = Declaration extends z.ZodType
  ? z.input<Declaration>
  : Declaration extends undefined
    ? void
    : ResponseWriter;

export interface RouteInput<Params = z.ZodObject, Query = z.ZodObject, Body = z.ZodType> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

interface RouteDefinition<Context, Params, Query, Body, Result> {
  operationId: string;
  tag: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template under /api/v1. */
  path: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body is multipart/form-data whose only file is the field `photo`. */
  isMultipart?: boolean;
  response?: Result;
  handler(context: Context, input: RouteInput<Params, Query, Body>): Promise<NoInfer<HandlerResult<Result>>>;
}

export interface AccessRule {
  /** An administrator can do what a Manager can, and a Manager what a Reporter can. */
  minimumRole: UserRole;
  /** Without this, a canceled subscription rejects every method but GET. */
  allowsCanceledSubscription?: boolean;
  allowsTemporaryPassword?: boolean;
  /** Runs before the handler's transaction, so a request that is rolled back still counts. */
  consumeRateLimit?(dependencies: AppDependencies, userId: string): Promise<void>;
}

type AnyRouteDefinition<Context> = RouteDefinition<Context, z.ZodObject, z.ZodObject, z.ZodType, ResponseDeclaration>;
type UserRoute = AnyRouteDefinition<RequestContext> & AccessRule & { isPublic: false };
type PublicRoute = AnyRouteDefinition<AppDependencies> & { isPublic: true };
export type Route = UserRoute | PublicRoute;

/** A route that requires an access token. Its handler runs in the caller's row-level security transaction. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends ResponseDeclaration = undefined,
>(definition: RouteDefinition<RequestContext, Params, Query, Body, Result> & AccessRule): Route {
  return { ...definition, isPublic: false };
}

/** A route without an access token. Its handler opens its own transactions. */
export function definePublicRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends ResponseDeclaration = undefined,
>(definition: RouteDefinition<AppDependencies, Params, Query, Body, Result>): Route {
  return { ...definition, isPublic: true };
}
