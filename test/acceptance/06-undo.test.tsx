import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawsTable } from '@/database/draws';
import { getPlayCount } from '@/domain/collection';

import { buildDraw, buildRecord } from '../builders';
import { advanceTime, press, renderApp } from '../renderApp';

const firstRecord = buildRecord({ title: 'Slow Tide', artist: 'Harbour Lights' });
const secondRecord = buildRecord({ title: 'Embers', artist: 'Cinder Choir' });

async function swipeDown(distance = 120) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('swipe-to-undo'), [
      { translationY: 20 },
      { translationY: distance },
    ]),
  );
  await advanceTime();
}

async function renderAfterTwoDraws() {
  const app = await renderApp({
    records: [firstRecord, secondRecord],
    draws: [buildDraw(firstRecord)],
  });
  await press('Draw');
  return app;
}

it('returns to the previous pick', async () => {
  await renderAfterTwoDraws();

  await swipeDown();

  expect(screen.getByRole('button', { name: 'Slow Tide by Harbour Lights' })).toBeOnTheScreen();
});

it('restores the play count', async () => {
  const { getSnapshot } = await renderAfterTwoDraws();
  expect(getPlayCount(getSnapshot(), secondRecord)).toBe(1);

  await swipeDown();

  expect(getPlayCount(getSnapshot(), secondRecord)).toBe(0);
});

it('marks the history entry undone', async () => {
  const { connection } = await renderAfterTwoDraws();

  await swipeDown();

  expect(await drawsTable.selectRows(connection, 'ORDER BY sequence')).toMatchObject([
    { recordId: firstRecord.id, undone: false },
    { recordId: secondRecord.id, undone: true },
  ]);
});

it('returns to the ready state when the only draw is undone', async () => {
  await renderApp({ records: [firstRecord, secondRecord] });
  await press('Draw');

  await swipeDown();

  expect(screen.getByRole('heading', { name: 'Ready to draw' })).toBeOnTheScreen();
});

it('keeps the pick after a swipe that stops short of the threshold', async () => {
  await renderAfterTwoDraws();

  await swipeDown(40);

  expect(screen.getByRole('button', { name: 'Embers by Cinder Choir' })).toBeOnTheScreen();
});
