import { MAX_SETS_PER_SESSION } from '@ironweek/core/sessions/schemas';
import { reviewDraft } from '@ironweek/core/workout/finish';
import { buildUser } from '@ironweek/test/fixtures/users';
import { buildRoutineDraft, listSetKeys } from '@ironweek/test/fixtures/workout-drafts';
import { range } from 'es-toolkit/math';
import { getUser } from '../../../store/account';
import { createDraftStore } from '../../../store/workout-draft';
import { focusField, typeIntoField } from './field-actions';
import { createLogger, getDraft, locateSet } from './logger';
import { resolveUntickedSets } from './set-actions';

jest.mock('../../../store/account', () => ({ getUser: jest.fn(), onAccountClosed: jest.fn() }));
jest.mock('../../common/choice-request', () => ({ requestChoice: async () => 'complete' }));
jest.mock('../../common/haptics');
jest.mock('../../common/toast');

it('stops Finish at the set limit of a session when the routine has more sets', async () => {
  const draft = buildRoutineDraft(range(26).map(() => ({ targetSets: 20, targetWeightKg: 60 })));
  const logger = createLogger(createDraftStore(draft), { isLive: true });

  expect(await resolveUntickedSets(logger)).toBeNull();
  expect(reviewDraft(getDraft(logger)!).doneCount).toBe(MAX_SETS_PER_SESSION);
});

it('refuses more than 1,000 repetitions at the field', async () => {
  jest.mocked(getUser).mockReturnValue(buildUser());
  const draft = buildRoutineDraft([{}]);
  const setKey = listSetKeys(draft)[0]!;
  const logger = createLogger(createDraftStore(draft), { isLive: true });
  await focusField(logger, setKey, 'reps');
  typeIntoField(logger, () => '1000');
  typeIntoField(logger, () => '1001');

  expect(locateSet(logger, setKey)?.set.reps).toBe(1000);
  expect(logger.viewStore.getState().edit?.problem).toBe('range');
});
