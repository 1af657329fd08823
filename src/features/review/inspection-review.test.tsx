import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createNetworkError, createProblemError } from '@dev/fakes/fake-api-client';
import { refetchQueries } from '@tests/support/app-state';
import { createCheckPhoto, createFinding } from '@tests/support/fixtures/check-photos';
import { MARTA } from '@tests/support/fixtures/people';
import {
  createApprovedInspection,
  createInspection,
  createInspectionWithPhotos,
  createPassedRoomCheck,
  createProblemReport,
  createRoomCheck,
  NO_INSPECTION_ACTIONS,
  NO_ROOM_ACTIONS,
} from '@tests/support/fixtures/review';
import { pressButton } from '@tests/support/press-button';
import { renderReview } from '@tests/support/render-review';

describe('summary', () => {
  it("shows who submitted the inspection, at the time in the listing's timezone", async () => {
    const listing = { ...createInspection().listing, timezone: 'Europe/Lisbon' };
    await renderReview(createInspection({ listing }));

    expect(await screen.findByText('Marta Ruiz')).toBeOnTheScreen();
    expect(screen.getByText('Submitted on Mar 4, 2025, 5:48 PM')).toBeOnTheScreen();
  });

  it('shows a self-approval as such', async () => {
    await renderReview(createApprovedInspection({ approvedBy: MARTA }));

    expect(await screen.findByText('Approved their own inspection on Mar 4, 2025, 1:05 PM')).toBeOnTheScreen();
  });

  it('shows "No access" for status 403', async () => {
    await renderReview(createInspection(), {
      api: { getInspection: () => Promise.reject(createProblemError(403, 'forbidden')) },
    });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it.each([
    [{ flaggedRoomCount: 2 }, 'Submitted, 2 flagged'],
    [{ status: 'in_progress', discardedAt: '2025-03-04T18:00:00Z' }, 'Discarded'],
  ])('announces a change to %j as "%s"', async (overrides, expectedMessage) => {
    const { updateInspection } = await renderReview(createInspection());
    await screen.findByText('Bedroom');

    await updateInspection(createInspection(overrides));

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage));
  });

  it.each([
    ['a network error', createNetworkError(), "Can't reach the server."],
    ['status 500', createProblemError(500, 'internal_error'), "Couldn't refresh."],
  ])('marks the inspection as stale after a refetch fails with %s', async (_, error, expectedTitle) => {
    const { apiClient } = await renderReview(createInspection());
    await screen.findByText('Bedroom');
    apiClient.getInspection.mockRejectedValue(error);

    await refetchQueries();

    expect(await screen.findByText(`${expectedTitle} This may be out of date.`)).toBeOnTheScreen();
  });

  it('offers no action that the server does not allow', async () => {
    await renderReview(
      createInspection({ actions: NO_INSPECTION_ACTIONS, roomChecks: [createRoomCheck({ actions: NO_ROOM_ACTIONS })] }),
    );

    await screen.findByText('Bedroom');
    expect(screen.queryByRole('button', { name: /accept|retake|approve|share/i })).toBeNull();
  });
});

describe('rooms', () => {
  it('lists flagged rooms before passed ones', async () => {
    await renderReview(createInspection({ roomChecks: [createPassedRoomCheck(), createRoomCheck()] }));

    const [firstRoom] = await screen.findAllByText(/^(Bedroom|Bathroom)$/);
    expect(firstRoom).toHaveTextContent('Bedroom');
  });

  it('draws a finding at its coordinates', async () => {
    await renderReview(createInspection());

    expect(await screen.findByTestId('finding-box')).toHaveStyle({
      left: '25%',
      top: '50%',
      width: '50%',
      height: '25%',
    });
  });

  it('lists findings with the same label on one line, and gives their locations to screen readers', async () => {
    const findings = [createFinding(), createFinding({ severity: 'minor' }), createFinding({ x: 0, y: 0 })];
    await renderReview(createInspectionWithPhotos(createCheckPhoto({ findings })));

    expect(await screen.findByLabelText('Out of place: 1, center; 3, top left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Out of place (minor): 2, center')).toBeOnTheScreen();
  });

  it('rounds a score of 0.996 down to 99%', async () => {
    await renderReview(createInspectionWithPhotos(createCheckPhoto({ score: 0.996 })));

    expect(await screen.findByText('Bed from doorway · 99% match')).toBeOnTheScreen();
  });

  it('names the additional reference that a photo matched', async () => {
    const matchedReference = {
      mediaKey: 'evening.jpg',
      width: 768,
      height: 1024,
      createdAt: '2025-02-01T23:00:00Z',
      transform: null,
    };
    await renderReview(createInspectionWithPhotos(createCheckPhoto({ matchedReference })));

    expect(await screen.findByText('Compared with the photo remembered on Feb 1, 2025.')).toBeOnTheScreen();
  });

  it.each([
    [true, 'The comparison failed and is being tried again.'],
    [false, "These photos couldn't be compared, so a manager decides by eye."],
  ])('explains a failed comparison with isRetryPending=%s', async (isRetryPending, expectedText) => {
    await renderReview(
      createInspectionWithPhotos(
        createCheckPhoto({ comparisonStatus: 'error', score: null, findings: [], isRetryPending }),
      ),
    );

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('attempts', () => {
  const photos = [createCheckPhoto(), createCheckPhoto({ id: 'photo-2', attempt: 2, score: 0.85 })];

  it('shows the latest attempt first', async () => {
    await renderReview(createInspectionWithPhotos(...photos));

    expect(await screen.findByText('Bed from doorway · 85% match')).toBeOnTheScreen();
  });

  it('shows an earlier attempt on request', async () => {
    await renderReview(createInspectionWithPhotos(...photos));

    await pressButton('Attempt 1');

    expect(screen.getByText('Bed from doorway · 76% match')).toBeOnTheScreen();
  });

  it('switches from an earlier attempt to one that has just arrived', async () => {
    const { updateInspection } = await renderReview(createInspectionWithPhotos(...photos));
    await pressButton('Attempt 1');

    await updateInspection(
      createInspectionWithPhotos(...photos, createCheckPhoto({ id: 'photo-3', attempt: 3, score: 0.5 })),
    );

    expect(await screen.findByText('Bed from doorway · 50% match')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it.each([
    [12, '12 minutes ahead'],
    [-180, '3 hours behind'],
    [4320, '3 days ahead'],
  ])('describes clockOffsetMinutes=%i as "%s"', async (clockOffsetMinutes, expectedText) => {
    await renderReview(createInspection({ clockOffsetMinutes }));

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('notes an outdated snapshot', async () => {
    await renderReview(createInspection({ isSnapshotOutdated: true }));

    expect(await screen.findByText(/reference photos have changed/)).toBeOnTheScreen();
  });

  it('names the room of a late photo', async () => {
    await renderReview(
      createInspectionWithPhotos(createCheckPhoto(), createCheckPhoto({ id: 'photo-2', isLate: true })),
    );

    expect(await screen.findByText(/1 photo arrived late \(Bedroom\)/)).toBeOnTheScreen();
  });

  it('shows a problem report with its room, note and photo', async () => {
    await renderReview(createInspection({ problemReports: [createProblemReport()] }));

    expect(await screen.findByText('Damage · Bedroom')).toBeOnTheScreen();
    expect(screen.getByText('The lamp shade is cracked.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo: Damage · Bedroom' })).toBeOnTheScreen();
  });
});
