import { addSeconds } from 'date-fns/addSeconds';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { USER_ROLES, type users } from '../../db/schema/index.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { UnauthorizedError } from '../../http/errors.ts';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const claimsSchema = z.object({
  sub: z.string(),
  sid: z.uuid(),
  orgId: z.uuid(),
  role: z.enum(USER_ROLES),
  scopeAll: z.boolean(),
});

type TokenDependencies = Pick<AppDependencies, 'clock' | 'settings'>;
type TokenSubject = Pick<typeof users.$inferSelect, 'authSubject' | 'orgId' | 'role' | 'scopeAll'>;

export function signAccessToken(
  { clock, settings }: TokenDependencies,
  user: TokenSubject,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId, orgId: user.orgId, role: user.role, scopeAll: user.scopeAll })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.authSubject)
    .setExpirationTime(addSeconds(clock.now(), ACCESS_TOKEN_LIFETIME_SECONDS))
    .sign(Buffer.from(settings.accessTokenSecret));
}

export async function verifyAuthorizationHeader(
  { clock, settings }: TokenDependencies,
  authorizationHeader: string | undefined,
): Promise<z.infer<typeof claimsSchema>> {
  const accessToken = authorizationHeader?.replace(/^Bearer /i, '') ?? '';
  try {
    const { payload } = await jwtVerify(accessToken, Buffer.from(settings.accessTokenSecret), {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    return claimsSchema.parse(payload);
  } catch {
    throw new UnauthorizedError('access_token_invalid', 'the bearer token is missing, malformed or expired');
  }
}
