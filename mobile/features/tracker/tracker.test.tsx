import { getTracked, updateTracked } from '@student-career/contract/tracker/tracked';
import { screen, waitFor } from '@testing-library/react-native';

import { answer, refuse } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { renderApp } from '@/testing/renderApp';

const entry = {
  id: 'clerk',
  source: 'own',
  title: 'Clerk',
  organisation: 'Acme',
  stage: 'applied',
  notes: '',
  cvUrl: null,
  application: null,
  appliedAt: '2027-01-04T10:00:00.000Z',
  timeline: [],
  interviews: [],
};

test('notes that another device changed meanwhile are replaced only by saving again', async () => {
  answer(getTracked, entry);
  await renderApp('/applications/clerk');
  await press('Add notes and CV');
  await type('Notes', 'Mine');
  answer(getTracked, { ...entry, notes: 'Theirs' });
  answer(updateTracked, refuse('CHANGED_MEANWHILE', 'Changed'));
  await press('Save');
  expect(await screen.findByText(/Changed elsewhere while you were editing: notes/)).toBeOnTheScreen();

  const update = answer(updateTracked, { ...entry, notes: 'Mine' });
  await press('Save');
  await waitFor(() =>
    expect(update.mock.lastCall?.[0].body).toEqual({ notes: 'Mine', previous: { notes: 'Theirs' } }),
  );
});
