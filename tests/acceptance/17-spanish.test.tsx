import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { waitForMail } from '@tests/support/acceptance/mail';
import { launchApp, launchAppAndWaitFor, relaunchApp } from '@tests/support/acceptance/phone';
import { createReviewScenario } from '@tests/support/acceptance/review-steps';
import { runServerCommand } from '@tests/support/acceptance/server';
import { pressButton } from '@tests/support/press-button';

/** Waits until the server has the phone's language and push token. */
function launchSpanishPhone(user) {
  return launchAppAndWaitFor(['updateCurrentUser', 'registerDevice'], { user, languageTag: 'es-MX' });
}

it('shows finding labels and common retake reasons in Spanish on a Spanish phone', async () => {
  const { manager, inspection } = await createReviewScenario('flagged');

  await launchApp({ user: manager, languageTag: 'es-MX', url: `/inspections/${inspection.id}` });

  expect(await screen.findByText('Fuera de lugar')).toBeOnTheScreen();
  await pressButton('Pedir repetición de Bedroom');
  expect(await screen.findByText('Haz la cama')).toBeOnTheScreen();
});

it("formats dates in the user's locale", async () => {
  const { manager, reporter } = await runServerCommand('createOrganization');
  const listing = await runServerCommand('createListing', { manager });
  await runServerCommand('startInspection', { listing, reporter, startedAt: '2025-12-24T16:30:00Z' });

  await launchApp({ user: reporter, languageTag: 'es-ES', url: '/history' });

  expect(await screen.findByText('24 dic 2025')).toBeOnTheScreen();
});

it('keeps the language chosen in Settings after a relaunch', async () => {
  const { reporter } = await runServerCommand('createOrganization');
  const phone = await launchApp({ user: reporter, url: '/settings' });
  await pressButton(/Language/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Español' }));

  await relaunchApp(phone);

  expect(await screen.findByRole('tab', { name: 'Historial' })).toBeOnTheScreen();
});

it('sends a push notification in Spanish', async () => {
  const { manager, reporter, inspection } = await createReviewScenario('flagged');
  await launchSpanishPhone(reporter);

  await runServerCommand('requestRetake', { manager, inspection });

  await waitFor(async () =>
    expect(await runServerCommand('listSentPushMessages')).toContainEqual(
      expect.objectContaining({ title: 'Repetición solicitada' }),
    ),
  );
});

it('sends mail in Spanish', async () => {
  const { reporter } = await runServerCommand('createOrganization');
  const { apiClient } = await launchSpanishPhone(reporter);

  await apiClient.requestPasswordReset({ body: { email: reporter.email } });

  expect((await waitForMail(reporter.email)).subject).toBe('Tu código para restablecer la contraseña de Roomtrue');
});
