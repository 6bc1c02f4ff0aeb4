import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Modal, Share } from 'react-native';
import { createSampleRound, DEMO_SETTINGS } from '../../../dev/sampleData';
import { createLiveClient } from '../../lib/live/client';
import { createSnapshot } from '../unit/support/snapshots';
import { advanceTime, pressControl, renderApp } from './support/renderApp';

const NEW_ROUND = createSampleRound('');
const FINISHED_ROUND = createSampleRound('A'.padEnd(18, 'H'));

test('a round plays from the wizard to History', async () => {
  await renderApp('/');
  await pressControl('New round');
  await pressControl(/Heath Links/, 'radio');
  await pressControl('Next');
  await pressControl(/Halves \+ Match/, 'radio');
  await pressControl('Next');
  for (const choice of ['Ann on Team A', 'Bob on Team A', 'Cal on Team B', 'Dee on Team B']) {
    await pressControl(choice, 'checkbox');
  }
  await pressControl('Next');
  await pressControl('Next');
  await pressControl('Start');

  for (let hole = 1; hole <= 17; hole++) await pressControl('Next');
  await pressControl('2 extra matches', 'radio');
  await pressControl('Accept');
  await pressControl('Decrease Ann’s score');
  await pressControl('Decrease Ann’s score');
  await pressControl('Next');
  await pressControl('Done');

  // On gross pars, strokes give B holes 2, 5, 8, 10, 13 and 14. Ann's eagle wins 18.
  // For B: the Match and its presses +10 +10 +10 −10, the final press −20,
  // First Half and its press +10 +10, Second Half +10 and its press halved.
  expect(await screen.findByText(/Cal & Dee win 30 each/)).toBeVisible();
});

test('Share HTML writes the file, then shares it as text/html', async () => {
  await renderApp(`/round/${FINISHED_ROUND.id}`, { rounds: [FINISHED_ROUND] });
  let sharedContent;
  shareAsync.mockImplementationOnce(async (uri) => (sharedContent = new File(uri).textSync()));
  await pressControl('Share HTML');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Heath-Links-[\d-]+\.html$/),
    expect.objectContaining({ mimeType: 'text/html' }),
  );
  expect(sharedContent).toContain('Ann &amp; Bob win 10 each');
});

test('a failure to share is reported', async () => {
  await renderApp(`/round/${FINISHED_ROUND.id}`, { rounds: [FINISHED_ROUND] });
  shareAsync.mockRejectedValueOnce(new Error('no space left'));
  await pressControl('Share HTML');
  expect(screen.getByText('The scorecard was not shared')).toBeVisible();
});

test('Share live link opens the share sheet with the server’s link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const live = { ...createLiveClient('https://live.example'), putSnapshot: async () => {} };
  await renderApp(
    `/round/${NEW_ROUND.id}`,
    { rounds: [NEW_ROUND], settings: DEMO_SETTINGS },
    { live },
  );
  await pressControl('Round menu');
  await pressControl(/Share live link/);
  expect(share).toHaveBeenCalledWith({
    message: `https://live.example/watch/DEMOGROUP1/${NEW_ROUND.id}`,
  });
});

test('a deep link opens the read-only view', async () => {
  const snapshot = createSnapshot(4);
  const live = { ...createLiveClient(''), getSnapshot: async () => snapshot };
  await renderApp(`/watch/sunday/${snapshot.roundId}`, {}, { live });
  expect(await screen.findByText('Hole 5')).toBeVisible();
});

test('a stepper gives a light haptic', async () => {
  await renderApp(`/round/${NEW_ROUND.id}`, { rounds: [NEW_ROUND] });
  await pressControl('Increase Ann’s score');
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('the system back action returns one wizard step', async () => {
  await renderApp('/new-round', { rounds: [FINISHED_ROUND] });
  await pressControl(/Same as last round/);
  act(() => router.back());
  await advanceTime();
  expect(screen.getByText('Step 4 of 5')).toBeVisible();
});

test('the system back action closes a dialog', async () => {
  await renderApp(`/round/${NEW_ROUND.id}`, { rounds: [NEW_ROUND] });
  await pressControl('Round menu');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Finish now')).toBeNull();
});

test('a screen reader can delete a round without swiping', async () => {
  await renderApp('/history', { rounds: [FINISHED_ROUND] });
  const row = await screen.findByRole('button', { name: /Heath Links/ });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressControl('Delete');
  expect(screen.getByText('No rounds yet')).toBeVisible();
});
