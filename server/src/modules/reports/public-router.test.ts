import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../../tests/support/api-client.ts';
import { readInspection } from '../../../tests/support/inspection-factories.ts';
import { createDamageReport, createReportShare } from '../../../tests/support/report-factories.ts';
import { createReviewScenario } from '../../../tests/support/scenario-factories.ts';
import { server } from '../../../tests/support/test-server.ts';

async function fetchText(url, options = {}) {
  return (await fetch(url, options)).text();
}

async function createSharedReport() {
  const scenario = await createReviewScenario(server, 'passed');
  const { id: shareId, url } = await createReportShare(server, scenario);
  const photoUrl = new URL((await fetchText(url)).match(/src="([^"]+)"/)[1], url);
  return { ...scenario, shareId, url, photoUrl };
}

describe('the public report page', () => {
  it('loads with its photos, without an access token, until the end of the 7th day', async () => {
    const { url, photoUrl } = await createSharedReport();

    server.clock.advanceTime(7 * millisecondsInDay - millisecondsInMinute);

    expect(await fetchText(url)).toContain('<h1>Harbor Suite</h1>');
    expect((await fetch(photoUrl)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('returns 410 for the page and its photos after 7 days', async () => {
    const { url, photoUrl } = await createSharedReport();

    server.clock.advanceTime(7 * millisecondsInDay);

    expect((await fetch(url)).status).toBe(410);
    expect((await fetch(photoUrl)).status).toBe(410);
  });

  it('returns 410 for the page and its photos after revocation', async () => {
    const { managerClient, shareId, url, photoUrl } = await createSharedReport();

    await managerClient.delete(`/report-shares/${shareId}`);

    expect((await fetch(url)).status).toBe(410);
    expect((await fetch(photoUrl)).status).toBe(410);
  });

  it.each([
    { language: 'de', expected: 'This link has expired' },
    { language: 'es-MX', expected: 'Este enlace ha caducado' },
  ])('shows $expected to a browser in $language', async ({ language, expected }) => {
    const { url } = await createSharedReport();

    server.clock.advanceTime(7 * millisecondsInDay);

    expect(await fetchText(url, { headers: { 'Accept-Language': language } })).toContain(expected);
  });

  it('returns 404 for a truncated link', async () => {
    const { url } = await createSharedReport();

    expect((await fetch(url.slice(0, -1))).status).toBe(404);
  });

  it('forbids indexing, caching and referrers', async () => {
    const { url } = await createSharedReport();

    const response = await fetch(url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('omits the address note', async () => {
    const { managerClient, listing, url } = await createSharedReport();

    await managerClient
      .put(`/listings/${listing.id}`)
      .send({ name: 'Harbor Suite', addressNote: 'Door code 4821', timezone: 'UTC' })
      .expect(200);

    expect(await fetchText(url)).not.toContain('Door code');
  });

  it.each([
    { includeProblemReports: undefined, expected: 404 },
    { includeProblemReports: true, expected: 200 },
  ])(
    "returns $expected for a problem report's photo with includeProblemReports=$includeProblemReports",
    async ({ includeProblemReports, expected }) => {
      const scenario = await createReviewScenario(server, 'passed');
      await createDamageReport(server, { ...scenario, note: 'Cracked lamp' });
      const [{ photo }] = (await readInspection(server, scenario.inspection)).problemReports;
      const { url } = await createReportShare(server, { ...scenario, includeProblemReports });

      expect((await fetch(`${url}/photos/${photo.mediaKey}`)).status).toBe(expected);
    },
  );

  it("returns 404 for another listing's photo", async () => {
    const { url } = await createSharedReport();
    const { shot } = await createReviewScenario(server, 'flagged');

    expect((await fetch(`${url}/photos/${shot.mediaKey}`)).status).toBe(404);
  });

  it.each([
    { locale: 'en', expectedName: 'Former staff' },
    { locale: 'es', expectedName: 'Antiguo personal' },
  ])('shows $expectedName once the data of the Reporter is deleted', async ({ locale, expectedName }) => {
    const { admin, reporter, managerClient, reporterClient, url } = await createSharedReport();
    await managerClient.patch('/me').send({ locale }).expect(200);
    const adminClient = await createApiClient(server, admin);
    await reporterClient.post('/me/deletion-request').send({});
    await adminClient.post(`/deletion-requests/${reporter.id}/completion`);

    const html = await fetchText(url);

    expect(html).toContain(expectedName);
    expect(html).not.toContain('Marta Ruiz');
  });

  it('logs its route without the token', async () => {
    const { url, photoUrl } = await createSharedReport();
    await fetch(photoUrl);

    const log = server.logLines.join('');

    expect(log).toContain('/r/:token');
    expect(log).not.toContain(url.split('/').at(-1));
  });
});
