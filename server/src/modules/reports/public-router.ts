import { eq } from 'drizzle-orm';
import { Router, type Request, type Response } from 'express';
import { withSystemTransaction } from '../../db/database.ts';
import { LOCALES, reportShares, users, type Locale } from '../../db/schema/index.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { hashSecretToken } from '../accounts/secret-tokens.ts';
import { readPhoto } from '../media/read-photo.ts';
import { renderReport, renderUnavailablePage } from './render-report.ts';
import { getRoomMediaKeys, loadReport, type Report } from './report-content.ts';

const STATUS_CODES = { expired: 410, unknown: 404 };

type UnavailableReason = keyof typeof STATUS_CODES;
type SharedReport =
  { status: 'valid'; report: Report; locale: Locale; expiresAt: Date } | { status: UnavailableReason };

function loadSharedReport({ database, clock }: AppDependencies, token: string): Promise<SharedReport> {
  return withSystemTransaction(database, async (tx) => {
    const [row] = await tx
      .select({ share: reportShares, locale: users.locale })
      .from(reportShares)
      .innerJoin(users, eq(users.id, reportShares.createdBy))
      .where(eq(reportShares.tokenHash, hashSecretToken(token)));
    if (!row) return { status: 'unknown' };

    const { inspectionId, includesProblemReports, expiresAt, revokedAt } = row.share;
    if (revokedAt || expiresAt <= clock.now()) return { status: 'expired' };

    const report = await loadReport(tx, { inspectionId, includeProblemReports: includesProblemReports });
    return { status: 'valid', report, locale: row.locale, expiresAt };
  });
}

function sendUnavailablePage(request: Request, response: Response, reason: UnavailableReason): void {
  const acceptedLanguage = request.acceptsLanguages(...LOCALES);
  const locale = LOCALES.find((candidate) => candidate === acceptedLanguage) ?? 'en';
  response.status(STATUS_CODES[reason]).send(renderUnavailablePage(locale, reason));
}

/** Serves shared reports to anyone who has the token, in the language of the Manager who shared them. */
export function createPublicReportRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.use('/r', (_request, response, next) => {
    // A cached copy would outlive the link's revocation.
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
    next();
  });

  router.get('/r/:token', async (request, response) => {
    const { token } = request.params;
    const shared = await loadSharedReport(dependencies, token);
    if (shared.status !== 'valid') return sendUnavailablePage(request, response, shared.status);

    response.send(
      renderReport(shared.report, {
        locale: shared.locale,
        generatedAt: dependencies.clock.now(),
        expiresAt: shared.expiresAt,
        getPhotoUrl: (mediaKey) => `/r/${token}/photos/${mediaKey}`,
      }),
    );
  });

  router.get('/r/:token/photos/:mediaKey', async (request, response) => {
    const { token, mediaKey } = request.params;
    const shared = await loadSharedReport(dependencies, token);
    if (shared.status !== 'valid') return sendUnavailablePage(request, response, shared.status);

    const isInReport = shared.report.rooms.flatMap(getRoomMediaKeys).includes(mediaKey);
    if (!isInReport) return sendUnavailablePage(request, response, 'unknown');

    const bytes = await readPhoto(dependencies, mediaKey, 'medium');
    response.type('image/jpeg').send(bytes);
  });

  return router;
}
