import { runInTimeZone } from '../../testing/timeZone';
import { buildSavedWord } from '../../testing/words';
import { countReviews, getEndOfDay, isDue, scheduleReview } from './reviewSchedule';

function answerWord(timeZone, reviewState, time) {
  return buildSavedWord(
    runInTimeZone(timeZone, () => scheduleReview(reviewState, 'knewIt', new Date(time))),
  );
}

function listDueStates(word, timeZone, times) {
  return runInTimeZone(timeZone, () =>
    times.map((time) => isDue(word, getEndOfDay(new Date(time)))),
  );
}

test.each([
  ['new', 'knewIt', 'learning', '2027-01-11'],
  ['learning', 'knewIt', 'known', '2027-01-13'],
  ['known', 'knewIt', 'known', '2027-01-17'],
  ['new', 'again', 'learning', '2027-01-11'],
  ['learning', 'again', 'learning', '2027-01-11'],
  ['known', 'again', 'learning', '2027-01-11'],
])('%s and %s on 10 January gives %s on %s', (state, answer, reviewState, day) => {
  const now = new Date('2027-01-10T18:00:00Z');

  const review = runInTimeZone('UTC', () => scheduleReview(state, answer, now));

  expect(review).toEqual({ reviewState, nextReviewAt: `${day}T12:00:00.000Z` });
});

test('a new word is due even if another device’s clock was ahead', () => {
  const word = buildSavedWord({ reviewState: 'new', nextReviewAt: '2027-01-12T09:00:00Z' });

  expect(listDueStates(word, 'UTC', ['2027-01-10T09:00:00Z'])).toEqual([true]);
});

test.each(['00:00:00', '23:59:00'])('an answer at %s is due from the next midnight', (time) => {
  const word = answerWord('Europe/Istanbul', 'new', `2027-01-10T${time}+03:00`);

  const times = ['2027-01-10T23:59:59+03:00', '2027-01-11T00:00:00+03:00'];
  expect(listDueStates(word, 'Europe/Istanbul', times)).toEqual([false, true]);
});

test.each([
  ['2027-03-26T23:30:00+01:00', '2027-03-28T23:59:59+02:00', '2027-03-29T00:00:00+02:00'],
  ['2027-10-29T00:30:00+02:00', '2027-10-31T23:59:59+01:00', '2027-11-01T00:00:00+01:00'],
])('3 days from %s are calendar days across a daylight-saving change', (answerTime, ...times) => {
  const word = answerWord('Europe/Berlin', 'learning', answerTime);

  expect(listDueStates(word, 'Europe/Berlin', times)).toEqual([false, true]);
});

test.each([
  ['America/Los_Angeles', '-08:00'],
  ['Asia/Tokyo', '+09:00'],
])('a word answered in Berlin keeps its due day in %s', (timeZone, offset) => {
  const word = answerWord('Europe/Berlin', 'learning', '2027-01-10T20:00:00+01:00');

  const times = [`2027-01-12T23:59:59${offset}`, `2027-01-13T00:00:00${offset}`];
  expect(listDueStates(word, timeZone, times)).toEqual([false, true]);
});

test('countReviews counts by state and finds the next review', () => {
  const words = [
    buildSavedWord({ reviewState: 'new' }),
    buildSavedWord({ reviewState: 'learning', nextReviewAt: '2027-01-10T12:00:00Z' }),
    buildSavedWord({ reviewState: 'known', nextReviewAt: '2027-01-17T12:00:00Z' }),
    buildSavedWord({ reviewState: 'known', nextReviewAt: '2027-01-13T12:00:00Z' }),
  ];

  expect(countReviews(words, Date.parse('2027-01-10T23:59:59Z'))).toEqual({
    new: 1,
    learning: 1,
    known: 2,
    due: 2,
    nextDueTime: Date.parse('2027-01-13T12:00:00Z'),
  });
});
